import { act, screen, waitFor } from '@testing-library/react-native';
import { Path, Text as SvgText } from 'react-native-svg';

import { pressControl } from './interactions';

export async function openTool(name) {
  await pressControl('Tools');
  await pressControl(name);
}

export async function pickOption(pickerCaption, optionLabel) {
  await pressControl(new RegExp(`^${pickerCaption}: `));
  await pressControl(optionLabel);
  await pressControl('Close');
}

/** Returns the SVG texts inside `element`, fret numbers included. */
export function listSvgLabels(element) {
  return element
    .findAllByType(SvgText)
    .map(({ props }) => ({ text: props.children, x: props.x, y: props.y }));
}

/** Returns the labels of the markers that are filled with `color`. */
export function listMarkerLabels(neck, color) {
  // A marker's outline starts just above and left of its label's baseline.
  const startPoints = neck
    .findAllByType(Path)
    .filter(({ props }) => props.fill === color)
    .flatMap(({ props }) => [...props.d.matchAll(/M([\d.-]+) ([\d.-]+)/g)]);
  const labels = listSvgLabels(neck);
  return startPoints.map(([, x, y]) => {
    const getDistance = (label) => Math.hypot(label.x - x, label.y - y);
    const candidates = labels.filter((label) => label.x > x && label.y > y);
    return candidates.sort((left, right) => getDistance(left) - getDistance(right))[0].text;
  });
}

/** Presses a play button, and returns the player once it sounds. */
export async function playDiagram(app, title) {
  await pressControl(`Play ${title}`);
  return waitFor(() => app.audio.controls.getSoundingPlayer());
}

export function listSoundingLabels() {
  return screen
    .queryAllByTestId('sounding-marker')
    .flatMap(listSvgLabels)
    .map(({ text }) => text);
}

export function finishClip(app) {
  return act(async () => app.audio.controls.finishClip());
}
