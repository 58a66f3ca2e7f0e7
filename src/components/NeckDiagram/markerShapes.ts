import { createCirclePath, createRoundedSquarePath } from '@/lib/diagrams/svgPaths';

import type { DrawnMarker } from './types';

/** A smaller marker has no room for a legible label. */
const MIN_LABELLED_RADIUS = 6;
const HOLLOW_RADIUS_FACTOR = 0.55;

export function createMarkerPath(marker: DrawnMarker, x: number, y: number, radius: number) {
  const drawnRadius = marker.isHollow ? radius * HOLLOW_RADIUS_FACTOR : radius;
  return marker.isRoot
    ? createRoundedSquarePath(x, y, drawnRadius * 0.97)
    : createCirclePath(x, y, drawnRadius);
}

/** Returns the font size that fits `label` into a marker, or null if it cannot be read. */
export function getLabelFontSize(label: string, radius: number): number | null {
  if (radius < MIN_LABELLED_RADIUS) return null;
  const fontSize = Math.max(radius * 1.08, Math.min(radius * 1.4, 11));
  return fontSize * (label.length === 1 ? 1 : label.length === 2 ? 0.88 : 0.68);
}
