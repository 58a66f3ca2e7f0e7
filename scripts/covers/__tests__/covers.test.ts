import { readdirSync, readFileSync } from 'node:fs';

import { listProgressions } from '@fretside/core';

import { resolveProjectPath } from '../../support/paths';
import { ARTWORKS } from '../artworks';

const progressionIds = listProgressions()
  .map(({ id }) => id)
  .sort();
const coverDirectory = resolveProjectPath('assets/covers');

test('the artworks and the bundled images are exactly those of the catalogue', () => {
  const imageNames = readdirSync(coverDirectory).filter((name) => name.endsWith('.webp'));
  expect(Object.keys(ARTWORKS).sort()).toEqual(progressionIds);
  expect(imageNames.map((name) => name.replace('.webp', '')).sort()).toEqual(progressionIds);
});

test('no two progressions share an image', () => {
  const images = progressionIds.map((id) => readFileSync(`${coverDirectory}/${id}.webp`, 'base64'));
  expect(new Set(images).size).toBe(36);
});
