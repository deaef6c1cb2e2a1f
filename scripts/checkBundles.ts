// Exports the phone and TV bundles for iOS and Android, and fails if one contains code that it must not.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|scripts)\//;
const PACKAGE_DIRECTORY = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const TV_OUTPUT_DIRECTORY = path.join('dist', 'tv');
// The Hermes compiler has no Linux build for Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function runExpo(commandArguments: string[]): void {
  execFileSync('expo', commandArguments, {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.couplet.invalid', APPLE_TEAM_ID: 'TEAMID0000', ...process.env },
  });
}

const readSources = (mapPath: string): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources;

function checkSources(bundleName: string, sources: string[], expectedPaths: string[]): void {
  const missingPaths = expectedPaths.filter(
    (name) => !sources.some((source) => source.replace(/^\//, '') === name),
  );
  if (missingPaths.length > 0) {
    throw new Error(`The ${bundleName} source map does not list ${missingPaths.join(', ')}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${bundleName} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${bundleName}: ${sources.length} modules, none from dev/`);
}

function lacksTvosSupport(packageDirectory: string): boolean {
  return ['.', 'ios', 'apple']
    .flatMap((subdirectory) => {
      const directory = path.join(packageDirectory, subdirectory);
      const names = existsSync(directory) ? readdirSync(directory) : [];
      return names.filter((name) => name.endsWith('.podspec')).map((name) => path.join(directory, name));
    })
    .some((podspecPath) => !/tvos/i.test(readFileSync(podspecPath, 'utf8')));
}

/** A car build has the same bundle. Only its native project differs. */
function checkPhoneBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', '--source-maps', ...platformOptions, ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])]);
  for (const platform of PLATFORMS) {
    const directory = path.join('dist', '_expo', 'static', 'js', platform);
    const sources = readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => readSources(path.join(directory, name)));
    checkSources(platform, sources, ['index.ts', 'ui/car/connectAutoPlay.tsx']);
  }
}

/** Android TV can link every package, so the tvOS bundle is the one that can fail. */
function checkTvBundle(): void {
  const bundlePath = path.join(TV_OUTPUT_DIRECTORY, 'index.js');
  mkdirSync(TV_OUTPUT_DIRECTORY, { recursive: true });
  runExpo([
    ...['export:embed', '--entry-file', 'index.tv.ts', '--platform', 'ios', '--dev', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    // Metro reuses the phone bundle's transformed modules only when this option is the same.
    ...(HAS_HERMES_COMPILER ? ['--bytecode'] : []),
  ]);
  const sources = readSources(`${bundlePath}.map`).map((source) => source.replace(process.cwd(), ''));
  checkSources('tvOS', sources, ['index.tv.ts']);
  const packageDirectories = new Set(sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? []));
  // react-native-tvos replaces react-native in a TV build.
  packageDirectories.delete('node_modules/react-native');
  const unsupportedPackages = [...packageDirectories].filter(lacksTvosSupport);
  if (unsupportedPackages.length > 0) {
    throw new Error(
      `The tvOS bundle imports packages without tvOS support: ${unsupportedPackages.join(', ')}`,
    );
  }
}

checkPhoneBundles();
checkTvBundle();
