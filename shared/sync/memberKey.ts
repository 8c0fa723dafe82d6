import type { SyncKind } from '../contract/sync';

export const memberKey = (kind: SyncKind, id: string): string => `${kind}/${id}`;
