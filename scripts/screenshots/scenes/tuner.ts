import { convertMidiToFrequency } from '@fretside/core';

import type { Scene, SceneContext } from '../scene';

const DROP_D_MIDIS = [38, 45, 50, 55, 59, 64];

/** Sounds a fractional MIDI number, or a quiet room for null. */
function setTone({ page }: SceneContext, midi: number | null): Promise<void> {
  const frequencyHz = midi === null ? null : convertMidiToFrequency(midi);
  return page.evaluate((toneHz) => fretsideDev.audio.setTone(toneHz), frequencyHz);
}

async function openTuner({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press(/^Tuner/);
}

async function tuneString(context: SceneContext, midi: number): Promise<void> {
  const tunedPegs = context.page.getByLabel(/string, .*, in tune$/);
  const tunedCount = await tunedPegs.count();
  await setTone(context, midi);
  await tunedPegs.nth(tunedCount).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'tuner-readings',
    async run(context) {
      const { press, capture, waitForText } = context;
      await setTone(context, null);
      await openTuner(context);
      await capture('tuner-idle', { isMainScreen: true });
      await press('Tuning: Standard');
      await press('Drop D');

      await setTone(context, 40.03);
      await waitForText('Tune down to D2');
      await capture('tuner-other-note');
      await tuneString(context, 38);
      await capture('tuner-in-tune');
      await setTone(context, 44.82);
      await waitForText('Tune up');
      await capture('tuner-flat', { isMainScreen: true });

      await press('3rd string, G3');
      await setTone(context, 58.1);
      await waitForText(/^Far above/);
      await capture('tuner-far-sharp', { isMainScreen: true });
      await press('3rd string, G3');

      for (const midi of DROP_D_MIDIS.slice(1)) await tuneString(context, midi);
      await setTone(context, null);
      await waitForText('Ready to play');
      await capture('tuner-finished', { isMainScreen: true });
      await press('Start over');
      await press('Hear D2');
      await capture('tuner-reference');
    },
  },
  {
    name: 'tuner-tunings',
    isLeftHanded: true,
    async run(context) {
      const { page, press, capture, waitForText } = context;
      const name = 'Grandad’s open E for the slide';
      await setTone(context, null);
      await openTuner(context);
      await press('Tuning: Standard');
      await press('New tuning');
      await capture('tuner-editor-new', { isMainScreen: true });
      for (const string of ['5th', '5th', '4th', '4th', '3rd', '5th'])
        await press(`Raise ${string} string`);
      await press('Save');
      await capture('tuner-editor-errors', { isMainScreen: true });
      await press('Lower 5th string');
      await page.getByLabel('Name', { exact: true }).fill(name);
      await press('Save');

      await setTone(context, 56.12);
      await waitForText('Tune down');
      await capture('tuner-left-handed', { isMainScreen: true });
      await press(`Tuning: ${name}`);
      await capture('tuner-tunings', { isMainScreen: true });
      await press(`Edit ${name}`);
      await capture('tuner-editor');
      await press('Delete tuning');
      await capture('tuner-delete');
    },
  },
  {
    name: 'tuner-microphone',
    async run(context) {
      const { page, press, capture, waitForText } = context;
      await page.evaluate(() => fretsideDev.audio.holdPermissionPrompt());
      await openTuner(context);
      await capture('tuner-asking');
      await press('Back');

      await page.evaluate(() => fretsideDev.audio.setPermission(false));
      await openTuner(context);
      await capture('tuner-denied', { isMainScreen: true });
      await press('Back');

      await page.evaluate(() => fretsideDev.audio.setPermission(true));
      await page.evaluate(() => fretsideDev.audio.setStalled(true));
      await openTuner(context);
      await waitForText('Microphone lost');
      await capture('tuner-lost');
      await waitForText('Can’t hear the microphone');
      await capture('tuner-failed');
    },
  },
];
