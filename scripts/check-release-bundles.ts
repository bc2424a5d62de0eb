import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'release');
const MAX_BYTECODE_MB = 5;
const NON_RELEASE_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks|server\/dev)\//;
// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

runCommand(
  `expo export --platform ios --platform android --source-maps --output-dir "${OUTPUT_DIRECTORY}" ${hasHermesCompiler ? '' : '--no-bytecode'}`,
  { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const [mapName] = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const sourcePaths = sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
  if (!sourcePaths.some((source) => /^\/?registerApp\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map lists no registerApp.tsx; its path format has changed`,
    );
  }

  const forbiddenPaths = sourcePaths.filter((source) => NON_RELEASE_PATH_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);
  }

  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB from ${sources.length} modules, none from dev/`,
  );
  if (hasHermesCompiler && sizeMb > MAX_BYTECODE_MB) {
    console.error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB. See docs/bundle.md`);
    process.exitCode = 1;
  }
}
