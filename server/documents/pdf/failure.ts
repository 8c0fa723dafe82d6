import type { DocumentFailure } from '@/shared/contract/documents';

/** A reason for a failed document that staff or the administrator can act on. */
export class DrawingFailure extends Error {
  readonly failure: DocumentFailure;

  constructor(code: DocumentFailure['code'], params: DocumentFailure['params'] = {}) {
    super(code);
    this.failure = { code, params };
  }
}
