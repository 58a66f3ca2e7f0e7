import { spawn } from 'node:child_process';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_PROFILE } from '../../dev/backendProfiles';
import { runWithTestBackend } from '../support/backend';
import { launchBrowser } from '../support/browser';
import { EXPO_COMMAND, EXPO_ENVIRONMENT } from '../support/expo';
import { PROJECT_ROOT, resolveProjectPath } from '../support/paths';
import { isPortOpen, runScript, stopProcess } from '../support/processes';
import { runScene } from './runScene';
import type { Scene } from './scene';

const METRO_PORT = 18081;
const APP_URL = `http://localhost:${METRO_PORT}/?backend=${TEST_PROFILE.name}`;
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Loads the scenes whose name starts with one of `namePrefixes`, or all without any. */
async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const sceneModule = (await import(path.join(SCENE_DIRECTORY, fileName))) as { scenes: Scene[] };
    scenes.push(...sceneModule.scenes);
  }
  return scenes.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

/** Starts Metro unless it is already running, and resolves to a function that stops it. */
async function startMetro(): Promise<() => Promise<void>> {
  if (await isPortOpen(METRO_PORT)) return async () => {};
  const metro = spawn(EXPO_COMMAND, ['start', 'dev', '--port', String(METRO_PORT)], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while (!(await isPortOpen(METRO_PORT))) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    await sleep(250);
  }
  return () => stopProcess(metro);
}

async function captureScenes(scenes: Scene[]): Promise<number> {
  const browser = await launchBrowser();
  let failureCount = 0;
  for (const scene of scenes) {
    const errors = await runScene(browser, APP_URL, scene);
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scene.name}`);
    for (const error of new Set(errors)) console.log(`       ${error.slice(0, 800)}`);
    if (errors.length > 0) failureCount += 1;
  }
  await browser.close();
  return failureCount === 0 ? 0 : 1;
}

runScript(async () => {
  const namePrefixes = process.argv.slice(2);
  const scenes = await loadScenes(namePrefixes);
  if (scenes.length === 0) throw new Error(`No scene name starts with ${namePrefixes.join()}`);
  await mkdir(resolveProjectPath('screenshots'), { recursive: true });

  return runWithTestBackend(async () => {
    const stopMetro = await startMetro();
    try {
      return await captureScenes(scenes);
    } finally {
      await stopMetro();
    }
  });
});
