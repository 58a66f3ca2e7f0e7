import { screen } from '@testing-library/react-native';

import { accentColors } from '@/themes/tokens';

import { listMarkerLabels, openTool, pickOption } from '../support/diagrams';
import { renderApp } from '../support/renderApp';

test('a visitor sees A Dorian on the neck with A highlighted, without a network call', async () => {
  const app = await renderApp();

  await openTool('Scales & modes');
  await pickOption('Root', 'C');
  await pickOption('Scale', 'Dorian');
  await pickOption('Root', 'A');

  const neck = screen.getByLabelText(/^A Dorian\. .*Notes: A, B, C, D, E, F♯, G\. Root: A$/);
  expect(new Set(listMarkerLabels(neck, accentColors.root))).toEqual(new Set(['A']));
  expect(new Set(listMarkerLabels(neck, accentColors.tone))).toEqual(
    new Set(['B', 'C', 'D', 'E', 'F♯', 'G']),
  );
  expect(app.network.requestUrls).toEqual([]);
});
