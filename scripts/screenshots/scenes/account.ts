import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-visitor',
    async run({ press, capture }) {
      await press('Settings');
      await capture('settings-visitor', { isMainScreen: true });
    },
  },
];
