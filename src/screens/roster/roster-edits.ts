import type {
  Roster,
  RosterCell,
  RosterRow,
  RosterTotals,
} from '../../api/generated/lanyard.schemas';

/** Null is a cell with nothing set. */
export type CellValue = RosterCell['shift'];

/** One user's unsaved values, by date. */
export type RowEdits = Partial<Record<string, CellValue>>;

/** By user id, so that a tap replaces one row's object and only that row renders again. */
export type RosterEdits = Partial<Record<string, RowEdits>>;

/** Sets `cell`. Setting the value that it was just given, or its `savedValue`, drops the edit. */
export function toggleCell(
  edits: RosterEdits,
  cell: RosterCell,
  savedValue: CellValue,
): RosterEdits {
  const { [cell.date]: editedValue, ...otherEdits } = edits[cell.userId] ?? {};
  const isReverted = cell.shift === editedValue || cell.shift === savedValue;
  return {
    ...edits,
    [cell.userId]: isReverted ? otherEdits : { ...otherEdits, [cell.date]: cell.shift },
  };
}

export function listEditedCells(edits: RosterEdits): RosterCell[] {
  return Object.entries(edits).flatMap(([userId, rowEdits = {}]) =>
    Object.entries(rowEdits).map(([date, shift = null]) => ({ userId, date, shift })),
  );
}

export function getSavedValue(row: RosterRow, dateIndex: number): CellValue {
  return row.shifts[dateIndex] ?? null;
}

/** The server's totals with `edits` applied. A user on a full day of leave counts in no shift. */
export function calculateTotals(roster: Roster, edits: RosterEdits): RosterTotals[] {
  const editedRows = roster.rows.filter((row) => edits[row.userId]);
  return roster.totals.map((savedTotals, dateIndex) => {
    const totals = { ...savedTotals };
    for (const row of editedRows) {
      const editedValue = edits[row.userId]?.[totals.date];
      if (editedValue === undefined || row.leaveDates.includes(totals.date)) continue;
      const savedValue = getSavedValue(row, dateIndex);
      if (savedValue) totals[savedValue] -= 1;
      if (editedValue) totals[editedValue] += 1;
    }
    return totals;
  });
}
