import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export const COMMAND_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  DJANGO_SETTINGS_MODULE: 'dev.settings',
};

/** Runs a shell command in the repository root, and exits this process if the command fails. */
export function runCommand(command: string, environment: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: { ...COMMAND_ENVIRONMENT, ...environment },
    shell: true,
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`Command failed with status ${status}: ${command}`);
  process.exit(status ?? 1);
}

/** Returns a command line that runs in `server/`, in the server's virtual environment. */
export function getServerCommand(command: string): string {
  return `poetry -C server run ${command}`;
}

/** Returns `DATABASE_URL`, or its development default, with another database name. */
export function getDatabaseUrl(getName: (currentName: string) => string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/steadyleaf');
  url.pathname = `/${getName(url.pathname.slice(1))}`;
  return url.href;
}
