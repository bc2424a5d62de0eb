import type { PaperSize } from '../../services/DocumentExporter';
import type { Section } from './blocks';
import { markup } from './markup';
import { paginateSections } from './paginate';
import { PAGE_HEADER_HEIGHT_PX, PAGE_MARGIN_PX, REPORT_STYLES } from './styles';

/** WebKit prints 1.25 CSS pixels to a point and Chromium 1.33, so a page that fits WebKit fits both. */
const CSS_PIXELS_PER_POINT = 1.25;

interface DocumentOptions {
  title: string;
  memberName: string;
  periodLabel: string;
  paperSize: PaperSize;
  /** Each part starts on a new page. */
  parts: Section[][];
}

export function renderPages({
  title,
  memberName,
  periodLabel,
  paperSize,
  parts,
}: DocumentOptions): string {
  const pageHeightPx =
    paperSize.height * CSS_PIXELS_PER_POINT - 2 * PAGE_MARGIN_PX - PAGE_HEADER_HEIGHT_PX;
  const pages = parts
    .flatMap((sections) => paginateSections(sections, pageHeightPx))
    .filter((blocks) => blocks.length > 0);
  const pageMarkup = pages.map(
    (blocks, index) => markup`<section class="page">
<header><b>${memberName}</b><span>${periodLabel}</span><span>Page ${index + 1} of ${pages.length}</span></header>
${blocks.map((block) => block.content)}
</section>`,
  );
  return markup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${REPORT_STYLES}</style></head>
<body>${pageMarkup}</body>
</html>`.source;
}
