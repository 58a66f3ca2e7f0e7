import { build } from 'esbuild';

import { getFunctionsBuildOptions, writeFunctionsManifest } from './support/functionsBundle';
import { resolveProjectPath } from './support/paths';
import { runScript } from './support/processes';

runScript(async () => {
  const outputDirectory = resolveProjectPath('functions/dist');
  await writeFunctionsManifest(outputDirectory);
  await build(getFunctionsBuildOptions('functions/src/index.ts', outputDirectory));
  return 0;
});
