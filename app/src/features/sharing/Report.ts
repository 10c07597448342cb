import { formatDateTime } from '../../core/format/dates';
import type { SnapshotReader } from '../../local-db/Cache';
import { collectPages } from '../../local-db/paging';
import { getSnapshotOrigin } from '../../local-db/repositories/companies';
import type { ListSource } from '../companies/ListSource';

export interface Column {
  label: string;
  /** Text and quantities may wrap. Figures and quantities are right-aligned. */
  kind: 'text' | 'date' | 'figure' | 'quantity';
}

export interface LabeledValue {
  label: string;
  value: string;
}

interface ReportSummary {
  title: string;
  /** The party that the report is about. */
  subject?: string;
  filters: (string | null)[];
  /** The number of rows in the whole filter, which can exceed `rows.length`. */
  rowCount: number;
  /** Shown before the first row. */
  opening?: LabeledValue;
  /** Totals of the whole filter. The last one is the main total. */
  totals: LabeledValue[];
}

/** The one shape behind shared text, PDFs and MMS images. */
export interface Report extends ReportSummary {
  companyName: string;
  dataTimeLabel: string;
  columns: Column[];
  rows: string[][];
}

export type ReportReader = (reader: SnapshotReader, maxRowCount: number) => Promise<Report>;

export interface ColumnDefinition<Row> extends Column {
  formatCell(row: Row): string;
}

interface ReportDefinition<Row, Summary> {
  source: Omit<ListSource<Row, Summary>, 'key'>;
  columns: ColumnDefinition<NoInfer<Row>>[];
  describeSummary(summary: Summary): ReportSummary;
}

export function defineReport<Row, Summary>({
  source,
  columns,
  describeSummary,
}: ReportDefinition<Row, Summary>): ReportReader {
  return async (reader, maxRowCount) => {
    const summary = await source.readSummary(reader);
    if (summary === null) throw new Error('The subject of the report is not in the snapshot.');
    const { companyName, pushedAt } = await getSnapshotOrigin(reader);
    // Cells are formatted page by page, so that other work can run between the reads.
    const rows = await collectPages(
      (after: Row | null) => source.readRows(reader, after),
      (row) => columns.map((column) => column.formatCell(row)),
      maxRowCount,
    );
    return {
      ...describeSummary(summary),
      companyName,
      dataTimeLabel: `Data as of ${formatDateTime(pushedAt)}`,
      columns,
      rows,
    };
  };
}

export function describeSearch(search: string): string | null {
  return search.trim() === '' ? null : `Search: “${search.trim()}”`;
}

export function isRightAligned({ kind }: Column): boolean {
  return kind === 'figure' || kind === 'quantity';
}

/** Returns "and N more" for the rows after the first `shownRowCount`, or null if there are none. */
export function describeOmittedRows(report: Report, shownRowCount: number): string | null {
  return report.rowCount > shownRowCount ? `and ${report.rowCount - shownRowCount} more` : null;
}
