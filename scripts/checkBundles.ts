// Exports the iOS and Android production bundles, and fails if one contains development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|scripts)\//;
const ENTRY_SOURCE = /^\/?index\.ts$/;

// The Hermes compiler has no Linux build for Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);

execFileSync('expo', ['export', '--source-maps', ...platformOptions, ...bytecodeOptions], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.couplet.invalid', ...process.env },
});

for (const platform of PLATFORMS) {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`The ${platform} source map does not list index.ts, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
