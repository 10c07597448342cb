import type { Column } from '../Report';
import { CELL, CONTENT_WIDTH, getRowHeight } from './dimensions';
import { estimateWidth, wrapText } from './textMetrics';

const WIDER_COLUMN_WEIGHT = 1.5;

/** The lines of each cell of one row. */
export type WrappedRow = string[][];

export function estimateCellWidth(text: string): number {
  return Math.ceil(estimateWidth(text, CELL.fontSize)) + 2 * CELL.paddingX;
}

/**
 * Dates and figures get their `contentWidths`. The columns that can wrap share the rest: the
 * narrow ones get what they need, and the widest gets the remainder.
 */
export function allocateColumnWidths(
  columns: Column[],
  contentWidths: number[],
  tableWidth = CONTENT_WIDTH,
): number[] {
  const freeWidth = tableWidth - contentWidths.reduce((sum, width) => sum + width, 0);
  if (freeWidth >= 0) return contentWidths.map((width) => width + freeWidth / columns.length);

  const wrappable = contentWidths
    .map((width, index) => ({ width, index, kind: columns[index]?.kind }))
    .filter(({ kind }) => kind === 'text' || kind === 'quantity')
    .sort((a, b) => a.width - b.width);
  const widths = [...contentWidths];
  let remainingWidth = wrappable.reduce((sum, { width }) => sum + width, freeWidth);
  for (const [rank, { width, index }] of wrappable.entries()) {
    const widerColumnCount = wrappable.length - rank - 1;
    const allocatedWidth = Math.min(
      width,
      remainingWidth / (1 + widerColumnCount * WIDER_COLUMN_WEIGHT),
    );
    widths[index] = allocatedWidth;
    remainingWidth -= allocatedWidth;
  }
  return widths;
}

export function wrapRow(cells: string[], widths: number[]): WrappedRow {
  return widths.map((width, index) =>
    wrapText(cells[index] ?? '', CELL.fontSize, width - 2 * CELL.paddingX),
  );
}

export function countLines(row: WrappedRow): number {
  return Math.max(...row.map((lines) => lines.length));
}

/** Splits a row only if it could not fit on any page. */
function splitOversizedRow(row: WrappedRow, maxLineCount: number): WrappedRow[] {
  const partCount = Math.ceil(countLines(row) / maxLineCount);
  if (partCount === 1) return [row];
  return Array.from({ length: partCount }, (_, index) =>
    row.map((lines) => lines.slice(index * maxLineCount, (index + 1) * maxLineCount)),
  );
}

export interface PageHeights {
  /** The space for rows on every page. */
  body: number;
  /** Reserved on the first page. */
  opening: number;
  /** Reserved on the last page. */
  totals: number;
}

export function paginateRows(rows: WrappedRow[], heights: PageHeights): WrappedRow[][] {
  const maxRowHeight = heights.body - heights.opening - heights.totals;
  const maxLineCount = Math.max(Math.floor((maxRowHeight - getRowHeight(0)) / CELL.lineHeight), 1);
  const parts = rows.flatMap((row) => splitOversizedRow(row, maxLineCount));

  let page: WrappedRow[] = [];
  const pages = [page];
  let usedHeight = heights.opening;
  for (const [index, row] of parts.entries()) {
    // The last row stays with the totals, so that they are never alone on a page.
    const height =
      getRowHeight(countLines(row)) + (index === parts.length - 1 ? heights.totals : 0);
    if (page.length > 0 && usedHeight + height > heights.body) {
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    page.push(row);
    usedHeight += height;
  }
  return pages;
}
