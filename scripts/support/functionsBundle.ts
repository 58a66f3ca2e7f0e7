import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../../functions/package.json';
import { PROJECT_ROOT } from './paths';

/** The Firebase CLI finds these two by name, so they stay out of the bundle. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export function getFunctionsBuildOptions(entryFile: string, outputDirectory: string) {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  } satisfies BuildOptions;
}

/** Writes a manifest without workspace dependencies, which the cloud build could not install. */
export async function writeFunctionsManifest(outputDirectory: string): Promise<void> {
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, functionsManifest.dependencies[name]]),
  );
  const manifest = { private: true, main: 'index.js', engines: { node: '22' }, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
