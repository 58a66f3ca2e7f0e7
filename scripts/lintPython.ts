import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { type Diagnostic, PositionEncoding, Workspace } from '@astral-sh/ruff-wasm-nodejs';

import { PROJECT_ROOT, resolveProjectPath } from './support/paths';

// Ruff's WebAssembly build lints the offline Python tools without a Python installation.
const readProjectFile = (filePath: string) => readFileSync(resolveProjectPath(filePath), 'utf8');
const ruff = Workspace.fromToml(readProjectFile('ruff.toml'), PositionEncoding.Utf16);
const listing = execFileSync('git', ['ls-files', '*.py'], { cwd: PROJECT_ROOT, encoding: 'utf8' });

for (const filePath of listing.split('\n').filter(Boolean)) {
  const diagnostics: Diagnostic[] = ruff.check(readProjectFile(filePath));
  for (const { start_location: start, code, message } of diagnostics) {
    console.error(`${filePath}:${start.row}: ${code} ${message}`);
    process.exitCode = 1;
  }
}
