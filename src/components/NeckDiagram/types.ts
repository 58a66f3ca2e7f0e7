import type { Barre, FretRange } from '@fretside/core';

import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import type { NeckPosition } from '@/lib/diagrams/neckGeometry';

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
  /** New markers spring in. Not for a recycled list row. */
  isAnimated?: boolean;
  /** The column for open and muted strings. By default it shows when the range starts at fret 0. */
  hasOpenColumn?: boolean;
  hasFretNumbers?: boolean;
  /** What a screen reader says. Without it the neck is decorative. */
  description?: string;
  /** Makes every position in view a button. Keep its identity between renders. */
  onPressPosition?: (position: NeckPosition) => void;
}
