import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROUTE_GROUPS } from '../e2e/screenshots/routes';

function listRouteFiles(): string[] {
  return readdirSync(path.join(__dirname, '..', 'app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(path.sep, '/').replace(/\.tsx$/, ''));
}

it('declares screenshots for exactly the routes in app/', () => {
  const declaredFiles = Object.values(ROUTE_GROUPS)
    .flat()
    .flatMap(({ routes }) => routes.map(({ file }) => file));

  expect([...new Set(declaredFiles)].sort()).toEqual(listRouteFiles().sort());
});

it.each(Object.entries(ROUTE_GROUPS))('gives each %s route a distinct name', (_, groups) => {
  const names = groups.flatMap(({ routes }) => routes.map(({ name }) => name));

  expect(names).toEqual([...new Set(names)]);
});
