import { type FretRange, MAX_FRET, STRING_COUNT } from '@fretside/core';

import { clamp } from '../clamp';

export interface NeckPosition {
  /** 0 is the low E string. */
  stringIndex: number;
  /** 0 is the open string. */
  fret: number;
}

interface NeckFrame {
  width: number;
  height: number;
  fretRange: FretRange;
  /** Reserves a column before the first fret for open and muted strings. */
  hasOpenColumn: boolean;
  hasFretNumbers: boolean;
  isMirrored: boolean;
}

export type NeckGeometry = ReturnType<typeof createNeckGeometry>;

export const WHOLE_NECK: FretRange = { firstFret: 0, lastFret: MAX_FRET };

const LEGIBLE_MARKER_RADIUS = 13;
const MAX_MARKER_RADIUS = 23;

export function getPositionKey({ stringIndex, fret }: NeckPosition): string {
  return `${stringIndex}.${fret}`;
}

/** Markers fill a narrow fret, to keep their labels legible, and leave room in a wide one. */
function getMarkerRadius(stringSpacing: number, fretWidth: number): number {
  const radiusByWidth = clamp(LEGIBLE_MARKER_RADIUS, fretWidth * 0.33, fretWidth * 0.44);
  return Math.min(stringSpacing * 0.44, radiusByWidth, MAX_MARKER_RADIUS);
}

/** Computes the coordinates of a horizontal neck with the high E string on top. */
export function createNeckGeometry(frame: NeckFrame) {
  const { width, height, fretRange, hasOpenColumn, hasFretNumbers, isMirrored } = frame;
  const firstFret = Math.max(1, fretRange.firstFret);
  const fretCount = Math.max(1, fretRange.lastFret - firstFret + 1);
  const numberRowHeight = hasFretNumbers ? clamp(height * 0.1, 16, 26) : 0;
  const stringSpacing = (height - numberRowHeight) / STRING_COUNT;
  const openColumnWidth = hasOpenColumn
    ? Math.min(width / (fretCount + 1), stringSpacing * 1.2)
    : 0;
  const fretWidth = (width - openColumnWidth) / fretCount;
  const markerRadius = getMarkerRadius(stringSpacing, fretWidth);
  const mirrorX = (x: number) => (isMirrored ? width - x : x);
  /** The wire on the bridge side of `fret`; fret 0 is the nut. */
  const getWireX = (fret: number) => mirrorX(openColumnWidth + (fret - firstFret + 1) * fretWidth);

  return {
    width,
    height,
    /** The fretted columns in view, which excludes fret 0. */
    frets: Array.from({ length: fretCount }, (_, index) => firstFret + index),
    firstFret,
    lastFret: firstFret + fretCount - 1,
    hasOpenColumn,
    openColumnWidth,
    fretWidth,
    stringSpacing,
    numberRowHeight,
    markerRadius,
    barreWidth: markerRadius * 1.45,
    outlineWidth: Math.max(1.3, markerRadius * 0.15),
    boardTop: stringSpacing * 0.2,
    boardHeight: stringSpacing * (STRING_COUNT - 0.4),
    getWireX,
    getFretX: (fret: number) =>
      fret === 0 ? mirrorX(openColumnWidth * 0.44) : (getWireX(fret - 1) + getWireX(fret)) / 2,
    getStringY: (stringIndex: number) => (STRING_COUNT - 0.5 - stringIndex) * stringSpacing,
    isFretVisible: (fret: number) =>
      fret === 0 ? hasOpenColumn : fret >= firstFret && fret < firstFret + fretCount,
  };
}

/** Widens `range` evenly to at least `fretCount` fretted columns within the neck. */
export function expandFretRange(range: FretRange, fretCount: number): FretRange {
  const firstFret = Math.max(1, range.firstFret);
  const columnCount = clamp(fretCount, range.lastFret - firstFret + 1, MAX_FRET);
  const spareCount = columnCount - (range.lastFret - firstFret + 1);
  const startFret = clamp(firstFret - Math.floor(spareCount / 2), 1, MAX_FRET - columnCount + 1);
  return { firstFret: startFret === 1 ? 0 : startFret, lastFret: startFret + columnCount - 1 };
}

/** Returns the scroll offset that centres `range`, or shows its first fret if it does not fit. */
export function getScrollOffset(geometry: NeckGeometry, range: FretRange, viewportWidth: number) {
  const firstX = geometry.getFretX(range.firstFret);
  const maxDistance = viewportWidth / 2 - geometry.fretWidth;
  const distance = (geometry.getFretX(range.lastFret) - firstX) / 2;
  const centerX = firstX + clamp(distance, -maxDistance, maxDistance);
  return clamp(centerX - viewportWidth / 2, 0, Math.max(0, geometry.width - viewportWidth));
}
