/** The app's half of the content check. `server/lessons/tests/test_content.py` is the other. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { createProfile } from '../../test/createProfile';
import type { MemberProfile } from '../accounts/useAccount';

import bundledGuides from './bundledGuides.json';
import { LINK_ROUTES } from './links';
import { fillText } from './placeholders';

const CONTENT_DIRECTORY = 'server/lessons/content';
const CONTENT_TEXT = readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.yaml'))
  .map((name) => readFileSync(join(CONTENT_DIRECTORY, name), 'utf8'))
  .join('\n');

function hasRoute(route: string) {
  if (bundledGuides.guides.some(({ slug }) => route === `/guides/${slug}`)) return true;
  return ['app/(member)', 'app/(member)/(tabs)'].some(
    (directory) =>
      existsSync(`${directory}${route}.tsx`) || existsSync(`${directory}${route}/index.tsx`),
  );
}

it('fills every placeholder in the content files', () => {
  expect(fillText(CONTENT_TEXT, createProfile() as MemberProfile).match(/<.*?>|NaN/g)).toBeNull();
});

it('has a glyph for every icon in the content files', () => {
  const iconNames = [...CONTENT_TEXT.matchAll(/^\s*icon: (.+)$/gm)].map((match) => match[1]);

  expect(Object.keys(glyphMap)).toEqual(expect.arrayContaining(iconNames));
});

it.each(Object.entries(LINK_ROUTES))('resolves the link %s to %s', (_link, route) => {
  expect(hasRoute(route)).toBe(true);
});
