import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(__dirname);
const SOURCE_DIRECTORIES = ['core', 'services', 'state', 'theme', 'ui'];
/** Matches imports and re-exports. `import type` is erased, so it cannot affect the order of evaluation. */
const VALUE_IMPORT_PATTERN = /^(?:import|export) (?!type )(?:[^;']* from )?'((?:@\/|\.)[^']*)';/gm;

const getModuleName = (filePath: string) => filePath.replace(/\.tsx?$/, '').replace(/\/index$/, '');

function readImports(filePath: string): string[] {
  const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return [...source.matchAll(VALUE_IMPORT_PATTERN)].map(([, specifier = '']) =>
    getModuleName(
      specifier.startsWith('@/') ? specifier.slice(2) : path.join(path.dirname(filePath), specifier),
    ),
  );
}

function findCycle(importsByModule: Map<string, string[]>): string[] | null {
  const visited = new Set<string>();

  function searchImports(names: Iterable<string>, importers: string[]): string[] | null {
    for (const name of names) {
      if (importers.includes(name)) return [...importers.slice(importers.indexOf(name)), name];
      if (visited.has(name)) continue;
      visited.add(name);
      const cycle = searchImports(importsByModule.get(name) ?? [], [...importers, name]);
      if (cycle) return cycle;
    }
    return null;
  }

  return searchImports(importsByModule.keys(), []);
}

// ESLint's import/no-cycle would parse each module again for this check.
test('no module imports itself through other modules', () => {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => path.join(directory, name)),
  );
  const importsByModule = new Map(
    filePaths.map((filePath) => [getModuleName(filePath), readImports(filePath)]),
  );
  expect(findCycle(importsByModule)).toBeNull();
});
