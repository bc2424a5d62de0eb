import { createServer } from 'node:http';
import path from 'node:path';

import concurrently from 'concurrently';
import serveHandler from 'serve-handler';

import {
  COMMAND_ENVIRONMENT,
  getDatabaseUrl,
  getServerCommand,
  ROOT_DIRECTORY,
  runCommand,
} from '../../scripts/runCommand';

import { API_PORT, API_URL, APP_PORT } from './environment';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

/** Redis keys are named after the database, so a test run leaves `npm run dev` and its data alone. */
const SERVER_ENVIRONMENT = { DATABASE_URL: getDatabaseUrl((name) => `${name}_e2e`) };

async function waitUntilApiResponds() {
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
}

async function startServers() {
  // `E2E_SKIP_EXPORT=1` reuses the last export, for a run in which only tests have changed.
  if (!process.env.E2E_SKIP_EXPORT) {
    runCommand('cd dev && expo export --platform web --no-minify', { EXPO_OFFLINE: '1' });
  }
  runCommand(getServerCommand('python manage.py prepare_database --reset'), SERVER_ENVIRONMENT);
  const { result } = concurrently(
    [
      `uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
      'celery --quiet --app config worker',
    ].map((command) => ({
      command: getServerCommand(command),
      env: { ...COMMAND_ENVIRONMENT, ...SERVER_ENVIRONMENT },
    })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'], raw: true },
  );
  result.catch(() => undefined).finally(() => process.exit(1));

  await waitUntilApiResponds();
  const options = {
    public: EXPORT_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  createServer((request, response) => serveHandler(request, response, options)).listen(
    APP_PORT,
    '127.0.0.1',
  );
}

void startServers();
