import { throwIfAborted } from '../../../core/abort';
import { joinDetails } from '../../../core/format/text';
import type { PrintFonts } from '../../../core/services';
import type { Report } from '../Report';
import { getRowHeight, PAGE, TOTALS_GAP } from './dimensions';
import {
  buildHeading,
  buildLabeledValueHtml,
  buildRowHtml,
  buildWatermarkHtml,
  escapeHtml,
} from './markup';
import { buildStylesheet } from './stylesheet';
import { allocateColumnWidths, estimateCellWidth, paginateRows, wrapRow } from './tableLayout';

const TIME_SLICE_MS = 12;
const PASS_COUNT = 3;

export interface HtmlOptions {
  fonts: PrintFonts;
  hasWatermark: boolean;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Like `items.map`, but yields to the event loop after each time slice. */
async function mapInSlices<Item, Result>(
  items: Item[],
  convertItem: (item: Item, index: number) => Result,
  passIndex: number,
  { signal, onProgress }: HtmlOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(convertItem(item, results.length));
    if (Date.now() < deadline) continue;
    onProgress?.((passIndex + results.length / items.length) / PASS_COUNT);
    await new Promise((resolve) => setTimeout(resolve));
    throwIfAborted(signal);
    deadline = Date.now() + TIME_SLICE_MS;
  }
  return results;
}

/**
 * Builds one element per page, each with its own heading and watermark, because the iOS print
 * engine repeats neither table headers nor fixed elements.
 */
export async function buildReportHtml(report: Report, options: HtmlOptions): Promise<string> {
  const { columns, opening, totals } = report;
  const labels = columns.map((column) => column.label);

  let contentWidths = labels.map(estimateCellWidth);
  const measureRow = (cells: string[]) => {
    contentWidths = contentWidths.map((width, index) =>
      Math.max(width, estimateCellWidth(cells[index] ?? '')),
    );
  };
  await mapInSlices(report.rows, measureRow, 0, options);
  const widths = allocateColumnWidths(columns, contentWidths);
  const rows = await mapInSlices(report.rows, (cells) => wrapRow(cells, widths), 1, options);

  const heading = buildHeading(report);
  const pages = paginateRows(rows, {
    body: PAGE.height - 2 * PAGE.padding - PAGE.footerHeight - heading.height - getRowHeight(1),
    opening: opening ? getRowHeight(1) : 0,
    totals: TOTALS_GAP + totals.length * getRowHeight(1),
  });

  const watermarkHtml = options.hasWatermark ? buildWatermarkHtml(report.companyName) : '';
  const labelsHtml = buildRowHtml(
    labels.map((label) => [label]),
    'row labels',
  );
  const totalsHtml = totals.map((total) => buildLabeledValueHtml(total, 'total')).join('');
  const buildPageHtml = (pageRows: typeof rows, index: number) => `
    <section class="page">
      ${watermarkHtml}${heading.html}${labelsHtml}
      ${opening && index === 0 ? buildLabeledValueHtml(opening, 'opening') : ''}
      ${pageRows.map((row) => buildRowHtml(row)).join('')}
      ${index === pages.length - 1 ? `<div class="totals">${totalsHtml}</div>` : ''}
      <footer><p>${escapeHtml(report.dataTimeLabel)}</p><p>Page ${index + 1} of ${pages.length}</p></footer>
    </section>`;
  const pagesHtml = await mapInSlices(pages, buildPageHtml, 2, options);

  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(joinDetails(report.title, report.subject, report.companyName))}</title>
        <style>${buildStylesheet(columns, widths, options.fonts)}</style>
      </head>
      <body>${pagesHtml.join('')}</body>
    </html>`;
}
