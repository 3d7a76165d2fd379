import { ValidationError } from '../../errors/api-error.ts';
import { findColumn, findLeaveType, type Column, type LeaveType } from './columns.ts';
import type { Table } from './read-table.ts';

/** The recognized, non-blank cells of one row of the file. */
export interface SourceRow {
  rowNumber: number;
  cells: Partial<Record<Column, string>>;
  balanceCells: { leaveTypeId: string; text: string }[];
  /** The first value to the right of the header, which an unquoted delimiter usually causes. */
  surplusCell?: string;
}

function matchHeadings(headings: string[], leaveTypes: LeaveType[]) {
  const headingsByTarget = new Map<string, string>();
  return headings.map((heading) => {
    const column = findColumn(heading);
    const leaveTypeId = column ? undefined : findLeaveType(heading, leaveTypes)?.id;
    const target = column ?? leaveTypeId;
    const otherHeading = target && headingsByTarget.get(target);
    if (otherHeading) {
      throw new ValidationError(
        'IMPORT_DUPLICATE_COLUMN',
        `Headings (${otherHeading}) and (${heading}) name the same column`,
        { field: 'file', heading, otherHeading },
      );
    }
    if (target) headingsByTarget.set(target, heading);
    return { heading, column, leaveTypeId, isMatched: target !== undefined };
  });
}

export function extractSourceRows({ headings, rows }: Table, leaveTypes: LeaveType[]) {
  const matches = matchHeadings(headings, leaveTypes);
  const sourceRows = rows.map(({ rowNumber, cells }) => {
    const surplusCell = cells.slice(headings.length).find((cell) => cell !== '');
    const row: SourceRow = { rowNumber, cells: {}, balanceCells: [], surplusCell };
    matches.forEach(({ column, leaveTypeId }, index) => {
      const text = cells[index];
      if (text && column) row.cells[column] = text;
      if (text && leaveTypeId) row.balanceCells.push({ leaveTypeId, text });
    });
    return row;
  });
  const listHeadings = (isMatched: boolean) =>
    matches
      .filter((match) => match.heading !== '' && match.isMatched === isMatched)
      .map((match) => match.heading);
  return { sourceRows, matchedHeadings: listHeadings(true), ignoredHeadings: listHeadings(false) };
}
