export * from './accounts';
export * from './applications';
export * from './customers';
export * from './documents';
export * from './imports';
export * from './loans';
export * from './recovery';
export * from './relations';
