/*
 * JavaScript cannot measure text before the print engine lays it out. These estimates are upper
 * bounds for Inter and for typical system fonts of other scripts.
 */

/** Widths in em. The first matching pattern applies. */
const WIDTH_CLASSES: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ \u00a0.,:;'!|·iljI]/, 0.31],
  [/[frt()[\]/\\]/, 0.41],
  [/[-"*]/, 0.52],
  [/[mwMW@%]/, 1.02],
  [/[a-z]/, 0.62],
  [/[0-9₹$€£¥]/, 0.66],
  [/[ -~]/, 0.77],
  [/[\u00c0-\u052f]/, 0.85],
  [/[\u0590-\u0aff]/, 0.8],
  [/[\u3000-\ud7af]/, 1],
];
const DEFAULT_WIDTH = 1.35;
const BASE_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;

const characterWidths = new Map<string, number>();

function measureCharacter(character: string): number {
  let width = characterWidths.get(character);
  if (width === undefined) {
    width = WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
    characterWidths.set(character, width);
  }
  return width;
}

export function estimateWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += measureCharacter(character);
  return width * fontSize;
}

function wrapParagraph(paragraph: string, fontSize: number, maxWidth: number): string[] {
  if (estimateWidth(paragraph, fontSize) <= maxWidth) return [paragraph];
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendPiece(piece: string, width: number, separator: string) {
    const separatorWidth = estimateWidth(separator, fontSize);
    if (line !== '' && lineWidth + separatorWidth + width <= maxWidth) {
      line += separator + piece;
      lineWidth += separatorWidth + width;
      return;
    }
    if (line !== '') lines.push(line);
    line = piece;
    lineWidth = width;
  }

  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateWidth(word, fontSize);
    if (wordWidth <= maxWidth) {
      appendPiece(word, wordWidth, ' ');
      continue;
    }
    for (const [index, piece] of (word.match(BASE_WITH_MARKS) ?? []).entries()) {
      appendPiece(piece, estimateWidth(piece, fontSize), index === 0 ? ' ' : '');
    }
  }
  return [...lines, line];
}

/** Breaks at spaces, and inside a word only if it is wider than `maxWidth`. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  return text
    .replaceAll('\t', ' ')
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, fontSize, maxWidth));
}
