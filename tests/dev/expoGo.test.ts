import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Native code that Expo Go lacks. `requireNativeModule` stands for the modules in modules/. */
const MISSING_NATIVE_CODE =
  /'(@iternio\/react-native-auto-play|react-native-(android-widget|nitro-modules|watch-connectivity))'|requireNativeModule/;
const LOCAL_IMPORT = /(?:^(?:import|export) (?!type )[^;]*?from |require\()'(@\/[^']+|\.[^']*)'/gm;

function resolveImport(importerPath: string, specifier: string): string[] {
  const base = specifier.startsWith('@/')
    ? specifier.slice(2)
    : path.join(path.dirname(importerPath), specifier);
  return [`${base}.ts`, `${base}.tsx`, `${base}/index.ts`].filter((candidate) => existsSync(candidate));
}

function listImportedFiles(entryPaths: string[]): string[] {
  const filePaths = new Set(entryPaths);
  for (const filePath of filePaths) {
    for (const [, specifier] of readFileSync(filePath, 'utf8').matchAll(LOCAL_IMPORT)) {
      resolveImport(filePath, specifier!).forEach((importedPath) => filePaths.add(importedPath));
    }
  }
  return [...filePaths];
}

const listUnsupportedFiles = (entryPaths: string[]) =>
  listImportedFiles(entryPaths).filter((filePath) =>
    MISSING_NATIVE_CODE.test(readFileSync(filePath, 'utf8')),
  );

test('the development entry and the routes import no native code that Expo Go lacks', () => {
  const routePaths = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `app/${name}`);
  expect(listUnsupportedFiles(['dev/index.ts', ...routePaths])).toEqual([]);
});

test('the search finds the native code of the production entry', () => {
  expect(listUnsupportedFiles(['index.ts'])).toContain('services/widgets/widgetHost.ts');
});
