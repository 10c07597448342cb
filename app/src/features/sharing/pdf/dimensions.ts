/* In CSS pixels. The stylesheet and the pagination both use these, so computed heights are exact. */

/** A4 is 793.7 by 1122.5. The margin keeps rounding errors from adding a blank page. */
export const PAGE = { width: 792, height: 1112, padding: 40, footerHeight: 28 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.padding;

export const HEADING_STYLES = {
  company: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 13, lineHeight: 20 },
  filters: { fontSize: 11, lineHeight: 16 },
};
export const HEADING_GAP = 14;

export const CELL = { fontSize: 10.5, lineHeight: 15, paddingX: 6, paddingY: 4 };
export const TOTALS_GAP = 10;

/** A box of this size fits on the page when it is rotated by `angle`. */
export const WATERMARK = { width: 920, height: 250, angle: -55, lineHeight: 1.3, maxFontSize: 110 };

export function getRowHeight(lineCount: number): number {
  return lineCount * CELL.lineHeight + 2 * CELL.paddingY;
}
