import type { PrintFonts } from '../../../core/services';
import { getTint, PALETTES, WATERMARK_OPACITY } from '../../../theme/tokens';
import { isRightAligned, type Column } from '../Report';
import {
  CELL,
  getRowHeight,
  HEADING_GAP,
  HEADING_STYLES,
  PAGE,
  TOTALS_GAP,
  WATERMARK,
} from './dimensions';

const colors = PALETTES.light;

// Inter's tabular digits and contextual forms reach a PDF as private-use characters, which cannot
// be searched or copied. These system fonts have tabular digits by default.
const FIGURE_FONT = 'font-family: Helvetica, Roboto, Arial, Inter; font-kerning: none;';

function buildFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

export function buildStylesheet(columns: Column[], widths: number[], fonts: PrintFonts): string {
  const columnRules = columns.map((column, index) => {
    const alignment = isRightAligned(column) ? 'text-align: right;' : '';
    const digits = column.kind === 'figure' ? FIGURE_FONT : '';
    return `.row > :nth-child(${index + 1}) { width: ${widths[index]}px; ${alignment} ${digits} }`;
  });
  const headingRules = Object.entries(HEADING_STYLES).map(
    ([name, { fontSize, lineHeight }]) =>
      `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; }`,
  );

  return `
    ${buildFontFace(400, fonts.regular)}
    ${buildFontFace(600, fonts.semiBold)}
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { color: ${colors.text}; font: ${CELL.fontSize}px/${CELL.lineHeight}px Inter, sans-serif;
      font-variant-ligatures: none;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    p { white-space: pre; text-align: left; }
    .page { position: relative; width: ${PAGE.width}px; height: ${PAGE.height}px; padding: ${PAGE.padding}px; overflow: hidden; }
    .page + .page { page-break-before: always; }
    header { margin-bottom: ${HEADING_GAP}px; }
    ${headingRules.join('\n')}
    .company { color: ${colors.action}; font-weight: 600; }
    .title, .labels, .opening { font-weight: 600; }
    .filters, footer { color: ${colors.muted}; }
    .row, .opening, .total, footer { display: flex; justify-content: space-between; }
    .row, .opening { padding: ${CELL.paddingY}px 0 ${CELL.paddingY - 1}px; border-bottom: 1px solid ${colors.outline}; }
    .row p, .opening p, .total p { flex: none; padding: 0 ${CELL.paddingX}px; unicode-bidi: plaintext; }
    .labels { background: ${getTint(colors.action)}; border-color: ${colors.action}; }
    ${columnRules.join('\n')}
    .row.labels > p { font-family: inherit; }
    .opening > :last-child, .total > :last-child { ${FIGURE_FONT} }
    .totals { width: 440px; margin: ${TOTALS_GAP}px 0 0 auto; line-height: ${getRowHeight(1)}px; }
    .total:last-child { background: ${getTint(colors.action)}; font-size: 13px; font-weight: 600; }
    footer { position: absolute; right: ${PAGE.padding}px; bottom: ${PAGE.padding}px; left: ${PAGE.padding}px; }
    .watermark { position: absolute; top: 50%; left: 50%; opacity: ${WATERMARK_OPACITY}; text-align: center;
      font-weight: 600; line-height: ${WATERMARK.lineHeight};
      transform: translate(-50%, -50%) rotate(${WATERMARK.angle}deg); }`;
}
