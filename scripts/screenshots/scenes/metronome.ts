import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'metronome',
    async run({ page, press, capture, waitForText }) {
      await press('Tools');
      await press(/^Metronome/);
      await capture('metronome-stopped');

      await press('Start metronome');
      await page.getByTestId('sounding-beat').waitFor();
      await capture('metronome', { isMainScreen: true });

      await press('Time: 4/4');
      await press('6/8');
      await capture('metronome-time-signature');
      await press('7/4');
      await press('Close');
      await press('Subdivide: Off');
      await press('Sixteenths');
      await press('Close');

      const dial = page.getByLabel('Tempo', { exact: true });
      await dial.hover({ position: { x: 340, y: 20 } });
      await page.mouse.down();
      await page.mouse.move(10, (await dial.boundingBox())!.y + 20, { steps: 20 });
      await page.mouse.up();
      await waitForText('BPM · Allegro');
      await capture('metronome-subdivided', { isMainScreen: true });

      await press('Back');
      await capture('metronome-indicator', { isMainScreen: true });
    },
  },
];
