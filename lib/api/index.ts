export { api } from './api';
export { baseUrl } from './baseUrl';
export type { Answer } from './client';
export { ApiError, UnreachableError } from './errors';
export { connection, credentials, serverNow } from './state';
