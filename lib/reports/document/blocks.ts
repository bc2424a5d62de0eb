import { markup, type Markup } from './markup';
import { estimateLineCount, LINE_HEIGHT_PX } from './textMetrics';

// These dimensions feed both the style sheet and the pagination.
export const CONTENT_WIDTH_PX = 672;
export const CELL_PADDING_PX = 4;
export const ROW_SPACING_PX = 2;
export const HEADING_HEIGHT_PX = 27;

/** A piece of the report that is never split between pages. */
export interface Block {
  content: Markup;
  heightPx: number;
}

/** Blocks that stay on one page where they fit. `heading` repeats where they do not. */
export interface BlockGroup {
  heading?: Block;
  blocks: Block[];
}

export interface Section {
  /** Repeated on each page that the section continues on. */
  heading: Block[];
  groups: BlockGroup[];
}

export interface Cell {
  text: string;
  widthPx: number;
  className?: string;
}

/** Bold glyphs are wider than the regular ones that `estimateLineCount` assumes. */
const BOLD_WIDTH_RATIO = 1.06;

/** Times and numbers never wrap. */
function countCellLines({ text, widthPx, className = '' }: Cell): number {
  if (className === 'time' || className.includes('number')) return 1;
  const widthRatio = className.includes('strong') ? BOLD_WIDTH_RATIO : 1;
  return estimateLineCount(text, (widthPx - 2 * CELL_PADDING_PX) / widthRatio);
}

export function createRow(cells: Cell[], className = ''): Block {
  const cellMarkup = cells.map(
    (cell) =>
      markup`<div class="${cell.className ?? ''}" style="width:${cell.widthPx}px">${cell.text}</div>`,
  );
  return {
    content: markup`<div class="row ${className}">${cellMarkup}</div>`,
    heightPx: Math.max(...cells.map(countCellLines)) * LINE_HEIGHT_PX + ROW_SPACING_PX,
  };
}

/** Returns a function that makes a table's rows from one text for each of `columns`. */
export function createRowFactory(
  columns: Omit<Cell, 'text'>[],
): (texts: string[], className?: string) => Block {
  return (texts, className) =>
    createRow(
      columns.map(({ widthPx, className: cellClassName }, index) => ({
        text: texts[index] ?? '',
        widthPx,
        className: cellClassName,
      })),
      className,
    );
}

export function createParagraph(text: string, className = ''): Block {
  return createRow([{ text, widthPx: CONTENT_WIDTH_PX, className }], 'plain');
}

export function createHeading(title: string, detail = ''): Block {
  return {
    content: markup`<h2>${title} <span>${detail}</span></h2>`,
    heightPx: HEADING_HEIGHT_PX,
  };
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((totalPx, block) => totalPx + block.heightPx, 0);
}

export function createColumns(left: Block[], right: Block[]): Block {
  const [leftMarkup, rightMarkup] = [left, right].map((blocks) =>
    blocks.map((block) => block.content),
  );
  return {
    content: markup`<div class="columns"><div>${leftMarkup}</div><div>${rightMarkup}</div></div>`,
    heightPx: Math.max(sumHeights(left), sumHeights(right)),
  };
}

/** Makes a section that may break between any two of `blocks`. */
export function createSection(heading: Block[], blocks: Block[]): Section {
  return { heading, groups: blocks.map((block) => ({ blocks: [block] })) };
}
