import { joinDetails } from '../../../core/format/text';
import type { LabeledValue, Report } from '../Report';
import { CONTENT_WIDTH, getRowHeight, HEADING_GAP, HEADING_STYLES, WATERMARK } from './dimensions';
import { countLines, type WrappedRow } from './tableLayout';
import { estimateWidth, wrapText } from './textMetrics';

const HTML_ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const MIN_SINGLE_LINE_FONT_SIZE = 56;

/** Escapes element content. User text never goes into an attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => HTML_ESCAPES[character] ?? character);
}

const toSingleLine = (text: string) => text.replaceAll('\n', ' ');

/** The height is explicit, because print engines round borders and lines differently. */
export function buildRowHtml(row: WrappedRow, className = 'row'): string {
  const cells = row.map((lines) => `<p>${escapeHtml(lines.join('\n'))}</p>`);
  const height = getRowHeight(countLines(row));
  return `<div class="${className}" style="height: ${height}px">${cells.join('')}</div>`;
}

export function buildLabeledValueHtml({ label, value }: LabeledValue, className: string): string {
  return buildRowHtml([[label], [value]], className);
}

export function buildHeading(report: Report): { html: string; height: number } {
  const paragraphs = [
    ['company', report.companyName],
    ['title', joinDetails(report.title, report.subject)],
    ['filters', joinDetails(...report.filters)],
  ] as const;
  let html = '';
  let height = HEADING_GAP;
  for (const [styleName, text] of paragraphs) {
    const { fontSize, lineHeight } = HEADING_STYLES[styleName];
    const lines = wrapText(toSingleLine(text), fontSize, CONTENT_WIDTH);
    html += `<p class="${styleName}">${escapeHtml(lines.join('\n'))}</p>`;
    height += lines.length * lineHeight;
  }
  return { html: `<header>${html}</header>`, height };
}

/** Uses one line while it stays large. A longer name wraps and then shrinks until it fits. */
export function buildWatermarkHtml(companyName: string): string {
  const text = toSingleLine(companyName);
  const singleLineFontSize = Math.floor(WATERMARK.width / estimateWidth(text, 1));
  let fontSize = Math.min(
    Math.max(singleLineFontSize, MIN_SINGLE_LINE_FONT_SIZE),
    WATERMARK.maxFontSize,
  );
  let lines = wrapText(text, fontSize, WATERMARK.width);
  while (lines.length * fontSize * WATERMARK.lineHeight > WATERMARK.height) {
    fontSize -= 1;
    lines = wrapText(text, fontSize, WATERMARK.width);
  }
  return `<p class="watermark" style="font-size: ${fontSize}px">${escapeHtml(lines.join('\n'))}</p>`;
}
