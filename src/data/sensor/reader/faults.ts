import {isBlank, type Cells} from './csvRows';
import type {Measure} from './scales';

/** Why a whole row is left out. */
export type RowFault =
  'extraCells' | 'badTime' | 'garbledTime' | 'noValue' | 'future' | 'otherSensor' | 'otherSource';

/** Why one cell is, while the rest of its row stays. */
export type CellFault = `${Measure} ${'notNumber' | 'outOfRange'}` | 'longMemo';

export type Fault = RowFault | CellFault;

export interface FaultyRows {
  count: number;
  /** The first of them: its number in the file, and its text. */
  row: number;
  text: string;
}

export type Faults = Partial<Record<Fault, FaultyRows>>;

/** Counts a fault of the row with that number. An empty row is none. */
export type NoteFault = (fault: Fault, row: Cells, number: number) => void;

export function createFaults(delimiter: string): {faults: Faults; note: NoteFault} {
  const faults: Faults = {};
  return {
    faults,
    note(fault, row, number) {
      if (isBlank(row)) return;
      (faults[fault] ??= {count: 0, row: number, text: row.join(delimiter)}).count++;
    },
  };
}
