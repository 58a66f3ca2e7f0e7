import type { Barre, FretRange } from '@fretside/core';

export interface NeckPosition {
  /** 0 is the low E string. */
  stringIndex: number;
  /** 0 is the open string. */
  fret: number;
}

export interface DrawnMarker extends NeckPosition {
  label?: string | null;
  /** Draws a rounded square, pink unless `color` is set. */
  isRoot?: boolean;
  isDimmed?: boolean;
  /** Draws the ring of an open string. */
  isHollow?: boolean;
  /** One of `accentColors`. */
  color?: string;
}

export interface NeckDiagramProps {
  width: number;
  height: number;
  /** The frets in view. Markers outside it are not drawn. */
  fretRange: FretRange;
  /** Keep the array's identity between renders: the SVG is memoized on it. */
  markers: readonly DrawnMarker[];
  barres?: readonly Barre[];
  mutedStringIndexes?: readonly number[];
  /** Drawn in gold above `markers`, without rendering the SVG again. */
  soundingMarkers?: readonly DrawnMarker[];
  /** The column for open and muted strings. By default it shows when the range starts at fret 0. */
  hasOpenColumn?: boolean;
  hasFretNumbers?: boolean;
  /** What a screen reader says. Without it the neck is decorative. */
  description?: string;
  /** Makes every position in view a button. Keep its identity between renders. */
  onPressPosition?: (position: NeckPosition) => void;
}
