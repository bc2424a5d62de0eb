import { sumHeights, type Block, type Section } from './blocks';

/**
 * Distributes `sections` over pages of `pageHeightPx`. The app paginates by itself because iOS's
 * print engine supports neither `@page` margin boxes nor repeated table headers.
 */
export function paginateSections(sections: Section[], pageHeightPx: number): Block[][] {
  const pages: Block[][] = [[]];
  let usedHeightPx = 0;

  function appendBlocks(blocks: Block[]): void {
    pages[pages.length - 1].push(...blocks);
    usedHeightPx += sumHeights(blocks);
  }

  for (const section of sections) {
    section.groups.forEach((group, groupIndex) => {
      const groupHeading = group.heading ? [group.heading] : [];
      const allHeadings = [...section.heading, ...groupHeading];
      const isGroupOversized = sumHeights([...allHeadings, ...group.blocks]) > pageHeightPx;
      const units = isGroupOversized ? group.blocks.map((block) => [block]) : [group.blocks];

      units.forEach((blocks, unitIndex) => {
        const openingHeadings = groupIndex === 0 ? allHeadings : groupHeading;
        const blocksOnCurrentPage = unitIndex === 0 ? [...openingHeadings, ...blocks] : blocks;
        if (usedHeightPx === 0 || usedHeightPx + sumHeights(blocksOnCurrentPage) <= pageHeightPx) {
          appendBlocks(blocksOnCurrentPage);
        } else {
          pages.push([]);
          usedHeightPx = 0;
          appendBlocks([...allHeadings, ...blocks]);
        }
      });
    });
  }
  return pages;
}
