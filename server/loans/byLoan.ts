/** Sorts records by loan, and gives those of one loan in their order. */
export function byLoan<Row extends { loan_id: string }>(rows: readonly Row[]): (loanId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.loan_id);
    if (group) group.push(row);
    else groups.set(row.loan_id, [row]);
  }
  return (loanId) => groups.get(loanId) ?? [];
}
