import { CELL_PADDING_PX, CONTENT_WIDTH_PX, HEADING_HEIGHT_PX, ROW_SPACING_PX } from './blocks';
import { markup } from './markup';
import { FONT_SIZE_PX, LINE_HEIGHT_PX } from './textMetrics';

export const PAGE_MARGIN_PX = 36;
export const PAGE_HEADER_HEIGHT_PX = 24;
export const TITLE_HEIGHT_PX = 32;
export const FIGURES_HEIGHT_PX = 48;

/**
 * Black on white, with every status also given as a word or a shape. Margins are padding, because
 * iOS and Android treat `@page` margins differently.
 */
export const REPORT_STYLES = markup`
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; color-scheme: only light; }
body { font: ${FONT_SIZE_PX}px/${LINE_HEIGHT_PX}px Helvetica, Arial, Roboto, sans-serif; color: #111; background: #fff; }
.page { width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; padding-top: ${PAGE_MARGIN_PX}px; }
.page + .page { page-break-before: always; }
header { display: flex; height: ${PAGE_HEADER_HEIGHT_PX}px; padding: 0 ${CELL_PADDING_PX}px; white-space: nowrap; color: #444; }
header b { overflow: hidden; text-overflow: ellipsis; margin-right: auto; color: #111; }
header span { flex: none; margin-left: 18px; }
h1 { height: ${TITLE_HEIGHT_PX}px; padding: 0 ${CELL_PADDING_PX}px; font-size: 22px; line-height: 28px; color: #0b5555; }
h2 { height: ${HEADING_HEIGHT_PX - 2}px; margin-bottom: 2px; padding: 8px ${CELL_PADDING_PX}px 0; border-bottom: 1.5px solid #0b5555; font-size: 13px; color: #0b5555; white-space: nowrap; }
h2 span { margin-left: 6px; font-size: ${FONT_SIZE_PX}px; font-weight: normal; color: #444; }
.row { display: flex; padding-top: ${ROW_SPACING_PX - 1}px; border-bottom: 1px solid #ddd; page-break-inside: avoid; }
.row > div { flex: none; padding: 0 ${CELL_PADDING_PX}px; overflow-wrap: break-word; }
.plain { border-bottom-color: transparent; }
.labels { color: #444; border-bottom-color: #888; }
.day { background: #e4eeed; border-bottom-color: #e4eeed; }
.strong { font-weight: bold; }
.number, .time { text-align: right; white-space: nowrap; }
.time { color: #444; }
.opening { border-bottom: 0; border-top: 1px solid #ddd; }
h2 + .opening { border-top-color: transparent; }
.muted { color: #444; }
.alert { align-self: flex-start; font-weight: bold; background: #111; color: #fff; }
.columns { display: flex; justify-content: space-between; }
.figures { display: flex; height: ${FIGURES_HEIGHT_PX}px; padding: 6px ${CELL_PADDING_PX}px 0; white-space: nowrap; }
.figures div { flex: auto; color: #444; }
.figures b { display: block; font-size: 18px; line-height: 22px; color: #111; }
svg { display: block; }
svg text { font-size: 10px; fill: #444; }
`;
