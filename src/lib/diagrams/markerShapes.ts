import type { DrawnMarker } from './drawnMarkers';
import type { NeckGeometry } from './neckGeometry';
import { createCirclePath, createRoundedSquarePath } from './svgPaths';

/** A smaller marker has no room for a legible label. */
const MIN_LABELLED_RADIUS = 6;
const HOLLOW_RADIUS_FACTOR = 0.55;
/** By label length, from 1: "A", "F♯", "B♭♭". */
const LABEL_SCALES = [1, 0.88, 0.68];

function createMarkerPath(marker: DrawnMarker, geometry: NeckGeometry, radius: number): string {
  const x = geometry.getFretX(marker.fret);
  const y = geometry.getStringY(marker.stringIndex);
  const drawnRadius = marker.isHollow ? radius * HOLLOW_RADIUS_FACTOR : radius;
  return marker.isRoot
    ? createRoundedSquarePath(x, y, drawnRadius * 0.97)
    : createCirclePath(x, y, drawnRadius);
}

/** Joins the markers of each style into one path. `sample` is the first marker of the style. */
export function listMarkerGroups(
  markers: readonly DrawnMarker[],
  geometry: NeckGeometry,
  radius = geometry.markerRadius,
) {
  const groups = new Map<string, { key: string; sample: DrawnMarker; path: string }>();
  for (const marker of markers) {
    const key = [marker.isRoot, marker.isDimmed, marker.isHollow].join();
    const group = groups.get(key) ?? { key, sample: marker, path: '' };
    group.path += createMarkerPath(marker, geometry, radius);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Returns the font size that fits `label` into a marker, or null if it cannot be read. */
export function getLabelFontSize(label: string, radius: number): number | null {
  if (radius < MIN_LABELLED_RADIUS) return null;
  const fontSize = Math.max(radius * 1.08, Math.min(radius * 1.4, 11));
  return fontSize * LABEL_SCALES[Math.min(label.length, LABEL_SCALES.length) - 1]!;
}
