import { printable } from '../commands/output';
import { OperatorError } from '../operatorError';
import { MAX_FAULTS } from './limits';

export interface Fault {
  file: string;
  /** Counted as a spreadsheet shows it: the file's first row is 1. */
  row?: number;
  column?: string;
  cause: string;
}

export function describeFault({ file, row, column, cause }: Fault): string {
  const place = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  return printable(`${place}: ${cause}`);
}

export class ImportRefused extends OperatorError {
  constructor(readonly faults: Fault[]) {
    const ending = faults.length < MAX_FAULTS ? '' : `Stopped after ${MAX_FAULTS} errors. `;
    super([...faults.map(describeFault), `${ending}Nothing was imported.`].join('\n'));
  }
}

/** Stops at once, for a fault that makes the rest of the file unreadable. */
export function refuse(fault: Fault): never {
  throw new ImportRefused([fault]);
}

/** Gathers faults, so that one run reports many and a hopeless file still ends quickly. */
export class FaultList {
  private readonly faults: Fault[] = [];

  add(fault: Fault): void {
    if (this.faults.push(fault) >= MAX_FAULTS) this.refuseIfAny();
  }

  refuseIfAny(): void {
    if (this.faults.length > 0) throw new ImportRefused(this.faults);
  }
}
