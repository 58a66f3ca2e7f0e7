import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { EXPO_COMMAND, EXPO_ENVIRONMENT } from './support/expo';
import { getFunctionsBuildOptions } from './support/functionsBundle';
import { resolveProjectPath } from './support/paths';
import { runCommand, runScript } from './support/processes';

const EXPORT_DIRECTORY = resolveProjectPath('dist');
const PLATFORMS = ['ios', 'android'];
const MAX_APP_BUNDLE_BYTES = 6_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|scripts|benchmarks)\/|\/@fretside\/dev\//;

function findForeignSources(
  bundleName: string,
  sourcePaths: string[],
  entryPath: string,
): string[] {
  // Guards against a change of path format, under which the pattern would match nothing.
  if (!sourcePaths.includes(entryPath)) return [`${bundleName} does not list ${entryPath}`];
  return sourcePaths
    .filter((sourcePath) => NON_PRODUCTION_SOURCE.test(sourcePath))
    .map((sourcePath) => `${bundleName} contains ${sourcePath}`);
}

async function checkAppBundle(platform: string): Promise<string[]> {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) return [`${directory} has no Hermes bundle`];

  const bundleFile = path.join(directory, fileName);
  const { size } = await stat(bundleFile);
  const { sources } = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} sources`);

  const problems = findForeignSources(platform, sources, '/index.ts');
  if (size > MAX_APP_BUNDLE_BYTES)
    problems.push(`${platform} has ${size} bytes, over ${MAX_APP_BUNDLE_BYTES}`);
  return problems;
}

async function checkFunctionsBundle(): Promise<string[]> {
  const entryPath = 'functions/src/index.ts';
  const options = getFunctionsBuildOptions(entryPath, 'functions/dist');
  const { metafile } = await build({ ...options, write: false, metafile: true });
  const sourcePaths = Object.keys(metafile.inputs);
  console.log(`functions: ${sourcePaths.length} sources`);
  return findForeignSources('functions', sourcePaths, entryPath);
}

runScript(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exportArgs = ['export', ...platformArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  const exitCode = await runCommand(EXPO_COMMAND, exportArgs, EXPO_ENVIRONMENT);
  if (exitCode !== 0) return exitCode;

  const problems = (
    await Promise.all([...PLATFORMS.map(checkAppBundle), checkFunctionsBundle()])
  ).flat();
  for (const problem of problems) console.error(problem);
  return problems.length === 0 ? 0 : 1;
});
