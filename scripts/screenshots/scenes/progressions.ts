import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'progressions',
    async run({ page, press, capture, waitForText }) {
      await press('Progressions');
      await capture('progressions', { isMainScreen: true });
      await press('Blues');
      await page.getByLabel('Uptown Coat Check').scrollIntoViewIfNeeded();
      await capture('progressions-genre', { isMainScreen: true });

      await press('All');
      await press('Rooftop Laundry Day');
      await capture('play-along-stopped');
      await press('Play');
      await waitForText('Bar 2 of 4');
      await capture('play-along', { isMainScreen: true });

      await press('Pause');
      await press('Key: G');
      await press('E♭');
      await capture('play-along-key');
      await press('Close');
      await press('Mute the guitar');
      await press('Loop');
      await page.getByLabel('Open in Scales').scrollIntoViewIfNeeded();
      await capture('play-along-lesson', { isMainScreen: true });
    },
  },
  {
    name: 'progressions-longest',
    isLeftHanded: true,
    async run({ page, press, capture, waitForText }) {
      await press('Progressions');
      await press('Blues');
      await press('Uptown Coat Check');
      await press('Play');
      await waitForText('Bar 3 of 12');
      await press('Pause');
      await capture('play-along-paused', { isMainScreen: true });

      await press('Cold Kettle Morning');
      await capture('play-along-twelve-bar', { isMainScreen: true });

      await press('Umbrella Left at the Bar');
      await press('Key: D');
      await press('E');
      await press('Close');
      await capture('play-along-long-names', { isMainScreen: true });
      await press(/^Show F♯m7♭5 fullscreen/);
      await capture('play-along-fullscreen', { isLandscape: true });
      await press('Close fullscreen');

      await press('Salt on the Mooring Rope');
      await page.getByLabel('Slower').click({ delay: 1500 });
      await press('Play');
      await waitForText('Get ready');
      await capture('play-along-count-in');

      await press('Pause');
      await page.evaluate('HTMLMediaElement.prototype.play = () => Promise.reject(new Error())');
      await press('Play');
      await waitForText(/Couldn’t play that/);
      await capture('play-along-failed', { isMainScreen: true });
    },
  },
];
