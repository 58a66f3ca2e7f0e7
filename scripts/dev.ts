import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { DEV_PROFILE, getEmulatorEnvironment } from '../dev/backendProfiles';
import type { ReceivedMail } from '../dev/mailInbox';
import { seedDevData } from '../dev/seed';
import { runWithBackend } from './support/backend';
import { EXPO_COMMAND, EXPO_ENVIRONMENT } from './support/expo';
import { PROJECT_ROOT } from './support/paths';
import { runScript, stopProcess, waitForStopSignal } from './support/processes';

const DATA_DIRECTORY = '.emulators/data';

function printMail({ recipient, subject }: ReceivedMail): void {
  console.log(`\nMail to ${recipient}: ${subject}\n`);
}

async function runExpo(): Promise<void> {
  const expo = spawn(EXPO_COMMAND, ['start', 'dev', '--go', '--port', '8081'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  void waitForStopSignal().then(() => stopProcess(expo));
  await once(expo, 'exit');
}

runScript(() => {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean' } } });
  const options = { dataDirectory: DATA_DIRECTORY, shouldWatchFunctions: true, onMail: printMail };

  console.log('Starting the emulators...');
  return runWithBackend(DEV_PROFILE, options, async () => {
    Object.assign(process.env, getEmulatorEnvironment(DEV_PROFILE));
    console.log(
      ['', ...(await seedDevData()), '', 'Sign-in codes are printed here.', ''].join('\n'),
    );
    await (values['backend-only'] ? waitForStopSignal() : runExpo());
    console.log(`Saving the data in ${DATA_DIRECTORY}...`);
    return 0;
  });
});
