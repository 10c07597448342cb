import { joinDetails } from '../../core/format/text';
import { describeOmittedRows, type Column, type LabeledValue, type Report } from './Report';

export const MAX_TEXT_ROW_COUNT = 200;
/** Messaging apps truncate longer text silently. */
const MAX_ROWS_LENGTH = 30_000;

function formatRow(columns: Column[], cells: string[]): string {
  return joinDetails(
    ...columns.map((column, index) => {
      const cell = cells[index]?.replace(/\s*\n\s*/g, ' ');
      const needsLabel = index > 0 && column.kind !== 'text';
      return cell && needsLabel ? `${column.label} ${cell}` : cell;
    }),
  );
}

const formatLabeledValue = ({ label, value }: LabeledValue) => `${label}: ${value}`;

export function buildReportText(report: Report): string {
  const rowLines: string[] = [];
  let rowsLength = 0;
  for (const cells of report.rows) {
    const line = formatRow(report.columns, cells);
    rowsLength += line.length;
    if (rowsLength > MAX_ROWS_LENGTH) break;
    rowLines.push(line);
  }

  const paragraphs = [
    [
      report.companyName,
      joinDetails(report.title, report.subject),
      joinDetails(...report.filters),
      report.dataTimeLabel,
    ],
    [report.opening && formatLabeledValue(report.opening)],
    [...rowLines, describeOmittedRows(report, rowLines.length)],
    report.totals.map(formatLabeledValue),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
