import { getDatabaseUrl, getServerCommand, runCommand } from './runCommand';

/** `git diff --no-index` compares two paths, tracked or not, and exits with 1 if they differ. */
function assertEqualPaths(committedPath: string, generatedPath: string): void {
  runCommand(`git --no-pager diff --no-index --exit-code ${committedPath} ${generatedPath}`);
}

runCommand('prettier --check .');
runCommand('eslint --max-warnings 0 .');
runCommand('tsc');
runCommand('tsx scripts/check-contrast.ts');

for (const command of [
  'ruff format --check',
  'ruff check',
  'mypy',
  'lint-imports',
  'python manage.py makemigrations --check --dry-run',
  'python manage.py spectacular --validate --fail-on-warn --file ../.cache/openapi.yaml',
]) {
  // `makemigrations` connects, and the project's database may not exist yet.
  runCommand(getServerCommand(command), { DATABASE_URL: getDatabaseUrl(() => 'postgres') });
}

// On a difference, run `npm run generate:api`.
assertEqualPaths('server/contracts/openapi.yaml', '.cache/openapi.yaml');
runCommand('openapi-ts', { API_OUTPUT_DIRECTORY: '.cache/generated' });
assertEqualPaths('lib/api/generated', '.cache/generated');
