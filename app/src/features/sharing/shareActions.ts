import { toLocalDay } from '@carryfolio/contract/calendarDay';
import { throwIfAborted } from '../../core/abort';
import type { Runtime } from '../runtime/Runtime';
import { buildFileName } from './fileName';
import { buildReportHtml } from './pdf/buildReportHtml';
import type { ReportReader } from './Report';
import { buildReportText, MAX_TEXT_ROW_COUNT } from './reportText';

export const MAX_PDF_ROW_COUNT = 20_000;
/** The rest of the progress stands for printing, which reports none. */
const LAYOUT_PERCENT = 90;

export class TooManyRowsError extends Error {
  readonly rowCount: number;

  constructor(rowCount: number) {
    super(`rowCount=${rowCount} exceeds MAX_PDF_ROW_COUNT=${MAX_PDF_ROW_COUNT}.`);
    this.rowCount = rowCount;
  }
}

export interface ShareRequest {
  companyId: string;
  readReport: ReportReader;
  signal: AbortSignal;
  /** Reports 100 when the PDF is complete, before the share sheet opens. */
  onProgress?(percent: number): void;
}

export async function shareAsText(
  { cache, services }: Runtime,
  { companyId, readReport, signal }: ShareRequest,
): Promise<void> {
  const report = await cache.readSnapshot(companyId, (reader) =>
    readReport(reader, MAX_TEXT_ROW_COUNT),
  );
  throwIfAborted(signal);
  await services.shareSheet.shareText(buildReportText(report), report.title);
}

export async function shareAsPdf(
  { cache, services, settingsStore }: Runtime,
  request: ShareRequest,
): Promise<void> {
  const { companyId, readReport, signal, onProgress } = request;
  const { clock, pdfPrinter, shareSheet, temporaryFiles } = services;
  const report = await cache.readSnapshot(companyId, async (reader) => {
    const withoutRows = await readReport(reader, 0);
    return withoutRows.rowCount > MAX_PDF_ROW_COUNT
      ? withoutRows
      : readReport(reader, MAX_PDF_ROW_COUNT);
  });
  if (report.rowCount > MAX_PDF_ROW_COUNT) throw new TooManyRowsError(report.rowCount);

  const fonts = await pdfPrinter.loadFonts();
  const hasWatermark = settingsStore.getState().watermarkOn;
  const html = await buildReportHtml(report, {
    fonts,
    hasWatermark,
    signal,
    onProgress: (fraction) => onProgress?.(Math.round(fraction * LAYOUT_PERCENT)),
  });
  const fileName = buildFileName(report, toLocalDay(new Date(clock.now())), 'pdf');
  const fileUri = await pdfPrinter.printToFile(html, fileName);
  // Printing cannot be interrupted, so the file can appear after a sign-out has deleted the rest.
  if (signal.aborted) await temporaryFiles.deleteFile(fileUri);
  throwIfAborted(signal);
  onProgress?.(100);
  await shareSheet.sharePdf(fileUri, report.title);
}
