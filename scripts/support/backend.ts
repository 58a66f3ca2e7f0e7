import { context } from 'esbuild';

import { type BackendProfile, TEST_PROFILE } from '../../dev/backendProfiles';
import { type ReceivedMail, startMailInbox } from '../../dev/mailInbox';
import { getFunctionsDirectory, startEmulators } from './emulators';
import { getFunctionsBuildOptions, writeFunctionsManifest } from './functionsBundle';
import { resolveProjectPath } from './paths';
import { isPortOpen, waitForStopSignal } from './processes';

interface BackendOptions {
  dataDirectory?: string;
  shouldWatchFunctions?: boolean;
  onMail?: (mail: ReceivedMail) => void;
}

/** Runs `task` with the dev functions, the emulators and the mail inbox, and stops them afterwards. */
export async function runWithBackend(
  profile: BackendProfile,
  { dataDirectory, shouldWatchFunctions, onMail }: BackendOptions,
  task: () => Promise<number>,
): Promise<number> {
  const stopSignal = waitForStopSignal();

  const outputDirectory = resolveProjectPath(getFunctionsDirectory(profile));
  await writeFunctionsManifest(outputDirectory);
  const bundler = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', outputDirectory),
  );
  await bundler.rebuild();
  if (shouldWatchFunctions) await bundler.watch();

  const stopInbox = await startMailInbox(profile.ports, onMail);
  const stopEmulators = await startEmulators(profile, dataDirectory);
  try {
    return await Promise.race([task(), stopSignal.then(() => 130)]);
  } finally {
    await stopEmulators();
    await stopInbox();
    await bundler.dispose();
  }
}

/** Runs `task` against the test backend: one that is already running, or else a new one. */
export async function runWithTestBackend(task: () => Promise<number>): Promise<number> {
  if (await isPortOpen(TEST_PROFILE.ports.functions)) {
    console.log('Using the test backend that is already running.');
    return task();
  }
  console.log('Starting the emulators...');
  return runWithBackend(TEST_PROFILE, {}, task);
}
