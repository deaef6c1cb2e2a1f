// Starts the API, both workers and Expo. The argument is the weather mode.
import './copyCanvasKit';

import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import {
  DEFAULT_REPLAY_TIME,
  getServerArguments,
  prepareServer,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  type WeatherMode,
} from './serverProcesses';

const mode = process.argv[2] as WeatherMode;
const { API_HOST = '127.0.0.1', API_PORT = '8000', EXPO_PORT = '8081', SAMPLES_DIR } = process.env;
const { REPLAY_TIME = DEFAULT_REPLAY_TIME } = process.env;

const clockOffsetMs = mode === 'replay' ? Date.parse(REPLAY_TIME) - Date.now() : 0;
if (Number.isNaN(clockOffsetMs)) {
  console.error(
    `REPLAY_TIME must be an ISO 8601 time such as ${DEFAULT_REPLAY_TIME}; it is "${REPLAY_TIME}".`,
  );
  process.exit(1);
}

// Shell commands use relative paths, which never contain a space.
const cachePath = `.cache/dev-${API_PORT}`;
const cacheDirectory = path.join(SERVER_DIRECTORY, cachePath);
const env = {
  ...process.env,
  ...(SAMPLES_DIR && { SAMPLES_DIR: path.resolve(SAMPLES_DIR) }),
  WEATHER_MODE: mode,
  CLOCK_OFFSET_MS: String(clockOffsetMs),
  CACHE_DIRECTORY: cacheDirectory,
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_PUBLIC_CLOCK_OFFSET_MS: String(clockOffsetMs),
  // The app keeps separate state for each name, so that simulated warnings never show among real ones.
  EXPO_PUBLIC_PROFILE: mode === 'replay' ? `replay-${Date.parse(REPLAY_TIME)}` : mode,
};

if (!prepareServer(env)) process.exit(1);
rmSync(cacheDirectory, { recursive: true, force: true });
mkdirSync(cacheDirectory, { recursive: true });

const serverArguments = getServerArguments(API_HOST, Number(API_PORT), `${cachePath}/beat`);
const serverCommands = Object.entries(serverArguments).map(([name, pythonArguments]) => ({
  name,
  command: [path.relative(SERVER_DIRECTORY, PYTHON_PATH), ...pythonArguments].join(' '),
  cwd: SERVER_DIRECTORY,
  env,
}));
const appCommand = { name: 'app', command: `expo start dev --offline --port ${EXPO_PORT}`, env };

concurrently([...serverCommands, appCommand], { killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});
