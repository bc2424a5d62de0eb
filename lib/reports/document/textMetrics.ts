export const FONT_SIZE_PX = 11;
export const LINE_HEIGHT_PX = 14;

// Upper bounds, in em, of the regular glyph widths of Helvetica, Arial and Roboto.
const NARROW_CHARACTERS = " .,:;'!|()/fijlrtI";
const WIDE_CHARACTERS = 'mwMW@%';
const NARROW_WIDTH_EM = 0.36;
const DEFAULT_WIDTH_EM = 0.6;
const CAPITAL_WIDTH_EM = 0.78;
const WIDE_WIDTH_EM = 1.05;
const MAX_WIDTH_EM = 1.3;
const LAST_LATIN_CHARACTER = '\u024f';

function estimateCharacterWidthEm(character: string): number {
  if (character > LAST_LATIN_CHARACTER) return MAX_WIDTH_EM;
  if (NARROW_CHARACTERS.includes(character)) return NARROW_WIDTH_EM;
  if (WIDE_CHARACTERS.includes(character)) return WIDE_WIDTH_EM;
  return character === character.toLowerCase() ? DEFAULT_WIDTH_EM : CAPITAL_WIDTH_EM;
}

/** Returns an upper estimate of the lines that `text` takes in a box of `widthPx`. */
export function estimateLineCount(text: string, widthPx: number): number {
  const widthEm = widthPx / FONT_SIZE_PX;
  if (text.length * MAX_WIDTH_EM <= widthEm) return 1;

  let lineCount = 1;
  let lineWidthEm = 0;
  for (const word of text.trim().split(/\s+/)) {
    let wordWidthEm = 0;
    for (const character of word) wordWidthEm += estimateCharacterWidthEm(character);
    if (lineWidthEm > 0 && lineWidthEm + wordWidthEm > widthEm) {
      lineCount += 1;
      lineWidthEm = 0;
    }
    // A word wider than the box breaks anywhere, and leaves up to one character unused a line.
    while (wordWidthEm > widthEm) {
      lineCount += 1;
      wordWidthEm -= widthEm - MAX_WIDTH_EM;
    }
    lineWidthEm += wordWidthEm + NARROW_WIDTH_EM;
  }
  return lineCount;
}
