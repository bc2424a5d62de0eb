import type { Block, Section } from './blocks';
import { markup } from './markup';
import { paginateSections } from './paginate';

function createBlock(name: string): Block {
  return { content: markup`${name}`, heightPx: 10 };
}

function createNamedSection(heading: string, groups: string[][]): Section {
  return {
    heading: [createBlock(heading)],
    groups: groups.map(([groupHeading, ...names]) => ({
      heading: createBlock(groupHeading),
      blocks: names.map(createBlock),
    })),
  };
}

function listPageContents(sections: Section[], pageHeightPx: number) {
  return paginateSections(sections, pageHeightPx).map((blocks) =>
    blocks.map((block) => block.content.source).join(' '),
  );
}

describe('paginateSections', () => {
  it('keeps content that exactly fills a page on that page', () => {
    const section = createNamedSection('log', [['mon', 'a', 'b']]);

    expect(listPageContents([section], 40)).toEqual(['log mon a b']);
  });

  it('moves a whole group to the next page and repeats the section heading', () => {
    const section = createNamedSection('log', [
      ['mon', 'a'],
      ['tue', 'b', 'c'],
    ]);

    expect(listPageContents([section], 50)).toEqual(['log mon a', 'log tue b c']);
  });

  it('splits a group taller than a page and repeats both headings', () => {
    const section = createNamedSection('log', [['mon', 'a', 'b', 'c']]);

    expect(listPageContents([section], 40)).toEqual(['log mon a b', 'log mon c']);
  });

  it('never leaves a section heading at the end of a page', () => {
    const sections = [
      createNamedSection('first', [['mon', 'a']]),
      createNamedSection('second', [['tue', 'b']]),
    ];

    expect(listPageContents(sections, 50)).toEqual(['first mon a', 'second tue b']);
  });
});
