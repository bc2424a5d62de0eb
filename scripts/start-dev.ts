import { spawn } from 'node:child_process';

import concurrently from 'concurrently';

import { DEV_API_PORT } from '../dev/DevServices';

import { COMMAND_ENVIRONMENT, getServerCommand, ROOT_DIRECTORY, runCommand } from './runCommand';

runCommand(getServerCommand('python manage.py prepare_database'));

// The API listens on every interface, so that a phone on the same network can reach it.
const serverCommands = {
  api: `uvicorn config.asgi:application --host 0.0.0.0 --port ${DEV_API_PORT} --reload --no-access-log`,
  worker: 'celery --quiet --app config worker --pool threads --concurrency 2',
  beat: 'celery --quiet --app config beat',
};
const { commands, result } = concurrently(
  Object.entries(serverCommands).map(([name, command]) => ({
    name,
    command: getServerCommand(command),
    env: COMMAND_ENVIRONMENT,
  })),
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'] },
);

// Expo gets the terminal itself, because it shows its QR code and reads keys only on a TTY.
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--go'], {
  cwd: ROOT_DIRECTORY,
  env: COMMAND_ENVIRONMENT,
  stdio: 'inherit',
});

expo.on('exit', () => commands.forEach((command) => command.kill()));
result.catch(() => (process.exitCode = expo.exitCode ?? 1)).finally(() => expo.kill());
