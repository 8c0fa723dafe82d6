import type { Change, RecoveryChange } from './write';

/** In an edit of an action, null means the same as leaving the field out. */
const given = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== undefined)) as Fields;

function mergeRecovery(earlier: RecoveryChange, later: RecoveryChange): RecoveryChange | null {
  const { record } = later;
  if (earlier.name === 'editRecoveryAction' && later.name === 'editRecoveryAction') {
    return { ...earlier, record, body: { ...earlier.body, ...given(later.body) } };
  }
  // Once an outcome is recorded, a further edit is a correction, and the server keeps the earlier text.
  if (earlier.name !== 'addRecoveryAction' || earlier.body.execution) return null;
  if (later.name === 'editRecoveryAction') {
    const { version, outcome, ...plan } = given(later.body);
    return { ...earlier, record, body: { ...earlier.body, ...plan } };
  }
  // Sent apart, the plan would be refused on a loan that was cured meanwhile, and would take the outcome with it.
  if (later.name === 'executeRecoveryAction') {
    const { version, ...execution } = later.body;
    return { ...earlier, record, body: { ...earlier.body, execution } };
  }
  return null;
}

/** One change with the effect of two that follow each other on one record, or null when they must stay apart. */
export function mergeChanges(earlier: Change, later: Change): Change | null {
  if (earlier.kind === 'recovery' && later.kind === 'recovery') return mergeRecovery(earlier, later);
  if (earlier.kind !== 'draft' || later.kind !== 'draft') return null;
  return { ...earlier, record: later.record, body: { ...earlier.body, ...later.body } };
}
