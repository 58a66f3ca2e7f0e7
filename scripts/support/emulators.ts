import { spawn } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { type BackendProfile, DEMO_PROJECT_ID } from '../../dev/backendProfiles';
import { PROJECT_ROOT, resolveProjectPath } from './paths';
import { stopProcess } from './processes';

const READY_TEXT = 'All emulators ready';
const FUNCTIONS_LOAD_FAILURE_TEXT = 'Failed to load function definition';

export function getFunctionsDirectory(profile: BackendProfile): string {
  return `dev/functions/dist/${profile.name}`;
}

/** The configuration is in the project root because the CLI resolves paths relative to it. */
async function writeEmulatorConfig(profile: BackendProfile): Promise<string> {
  const { bindHost: host, ports } = profile;
  const configFile = `.firebase.${profile.name}.json`;
  const config = {
    functions: { source: getFunctionsDirectory(profile) },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore },
      functions: { host, port: ports.functions },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(resolveProjectPath(configFile), JSON.stringify(config, null, 2));
  return configFile;
}

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves to a function that stops them.
 * With `dataDirectory`, data is loaded from there at start and saved there on stop.
 */
export async function startEmulators(
  profile: BackendProfile,
  dataDirectory?: string,
): Promise<() => Promise<void>> {
  // The CLI locates a running suite through a file in TMPDIR, so each profile has its own.
  const temporaryDirectory = resolveProjectPath('.emulators/tmp', profile.name);
  await mkdir(temporaryDirectory, { recursive: true });

  const args = [
    'emulators:start',
    `--config=${await writeEmulatorConfig(profile)}`,
    `--project=${DEMO_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  const child = spawn('firebase', args, {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      SMTP_URL: `smtp://127.0.0.1:${profile.ports.smtp}`,
      // Tests always use the stand-in model, even where a developer has configured a paid one.
      ...(profile.name === 'test' && { MODEL_BASE_URL: '' }),
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // The CLI's version checks otherwise wait 10 s each on a machine without a network.
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
    // In its own process group the CLI gets one SIGINT, from `stopProcess`. A second skips the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  await new Promise<void>((resolve, reject) => {
    const outputLines: string[] = [];
    const output = createInterface({ input: child.stdout });
    const recordLine = (line: string) => {
      outputLines.push(line);
      if (line.includes(FUNCTIONS_LOAD_FAILURE_TEXT)) child.kill('SIGINT');
      if (!line.includes(READY_TEXT)) return;
      output.off('line', recordLine);
      resolve();
    };
    output.on('line', recordLine);
    child.on('error', (cause) => {
      reject(new Error('Cannot run "firebase". Install the Firebase CLI and Java.', { cause }));
    });
    child.on('close', (exitCode) => {
      reject(new Error(`The emulators exited with code ${exitCode}:\n${outputLines.join('\n')}`));
    });
  });

  return () => stopProcess(child);
}
