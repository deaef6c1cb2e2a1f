import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';

import {
  getServerArguments,
  prepareServer,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  type WeatherMode,
} from '@/scripts/serverProcesses';

export interface Weather {
  mode: WeatherMode;
  /** The clock of server and app when the server starts. It runs from there. */
  time: string;
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dev', 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}

/** Starts the API and both workers with a Redis, a database and a cache directory of their own. */
export async function startApiServer({ mode, time }: Weather) {
  const directory = mkdtempSync(path.join(tmpdir(), 'couplet-'));
  const [port, redisPort] = [await getPort(), await getPort()];
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
  databaseUrl.pathname = `couplet_test_${randomUUID().replaceAll('-', '')}`;
  const clockOffsetMs = Date.parse(time) - Date.now();
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    CACHE_DIRECTORY: directory,
    WEATHER_MODE: mode,
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
    CLOCK_OFFSET_MS: String(clockOffsetMs),
  };
  const startProcess = (command: string, commandArguments: string[]) =>
    spawn(command, commandArguments, {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
      detached: true,
    });

  const processes = [
    startProcess('redis-server', ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', '']),
  ];
  const killProcesses = () =>
    processes
      .splice(0)
      .reverse()
      .forEach(({ pid, exitCode }) => pid && exitCode === null && process.kill(-pid, 'SIGKILL'));
  process.once('exit', killProcesses);
  if (!prepareServer(env)) throw new Error('dev.prepare failed');
  for (const pythonArguments of Object.values(
    getServerArguments('127.0.0.1', port, path.join(directory, 'beat')),
  )) {
    processes.push(startProcess(PYTHON_PATH, pythonArguments));
  }

  const url = `http://127.0.0.1:${port}`;
  await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
    timeout: 90_000,
    intervals: [250],
  });
  return {
    url,
    clockOffsetMs,
    async stop() {
      killProcesses();
      await once(startProcess(PYTHON_PATH, ['-m', 'dev.database', databaseUrl.href]), 'exit');
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
