// Writes the files that are generated from the server. With --check, fails instead if one is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverProcesses';

const isCheck = process.argv.includes('--check');

function generateDocument(name: string): string {
  const options = { cwd: SERVER_DIRECTORY, encoding: 'utf8' } as const;
  return execFileSync(PYTHON_PATH, ['-m', 'couplet.generate_contracts', name], options);
}

function updateFile(path: string, content: string): void {
  if (!isCheck) return writeFileSync(path, content);
  if (readFileSync(path, 'utf8') === content) return;
  console.error(`${path} is stale. Run: npm run api:generate`);
  process.exitCode = 1;
}

updateFile('server/openapi.json', generateDocument('openapi'));
updateFile(
  'services/api/schema.ts',
  execFileSync('openapi-typescript', ['server/openapi.json'], { encoding: 'utf8' }),
);
updateFile('core/generated/features.json', generateDocument('features'));
updateFile('core/generated/sites.json', generateDocument('sites'));
