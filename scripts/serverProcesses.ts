import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

/** During the KTLX volume of the Moore tornado. */
export const DEFAULT_REPLAY_TIME = '2013-05-20T20:18:00Z';

export type WeatherMode = 'simulated' | 'live' | 'replay';

/** Arguments of the Python interpreter for each process of the development server. */
export function getServerArguments(
  host: string,
  port: number,
  beatSchedulePath: string,
): Record<string, string[]> {
  const worker = [
    '-m',
    'celery',
    '--quiet',
    '--app',
    'dev.main:worker',
    'worker',
    '--without-mingle',
    '--without-gossip',
  ];
  return {
    api: ['-m', 'uvicorn', 'dev.main:app', '--host', host, '--port', String(port), '--log-level', 'warning'],
    live: [
      ...worker,
      '-Q',
      'live',
      '-n',
      'live',
      '-P',
      'threads',
      '-c',
      '32',
      '--beat',
      '-s',
      beatSchedulePath,
    ],
    bulk: [...worker, '-Q', 'bulk', '-n', 'bulk', '-c', '2'],
  };
}

/** Creates and migrates the database and checks Redis. On failure the cause has been printed. */
export function prepareServer(environment: NodeJS.ProcessEnv): boolean {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    return false;
  }
  const options = { cwd: SERVER_DIRECTORY, env: environment, stdio: 'inherit' } as const;
  return spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], options).status === 0;
}
