import type { ResolvedNeckDiagram } from '@fretside/core';

import { NeckDiagram } from '@/components/NeckDiagram';
import { ScrollingNeck } from '@/components/ScrollingNeck';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { getVisibleFretRange } from '@/lib/diagrams/visibleFrets';

import { type NeckContentOptions, useNeckContent } from './useNeckContent';

export interface NeckViewOptions extends NeckContentOptions {
  width: number;
  height: number;
  /** Markers spring in when the diagram changes. Not for a recycled list row. */
  isAnimated?: boolean;
}

interface NeckViewProps extends NeckViewOptions {
  diagram: ResolvedNeckDiagram;
}

/** The frets around the diagram's markers. */
export function NeckView({ diagram, labelMode, isDecorative, ...neckProps }: NeckViewProps) {
  const content = useNeckContent(diagram, { labelMode, isDecorative });
  const fretRange = getVisibleFretRange(diagram, neckProps, useSoundingStep(diagram));
  return (
    <NeckDiagram
      {...content}
      {...neckProps}
      fretRange={fretRange}
      hasOpenColumn={diagram.playback.style === 'strum' || fretRange.firstFret === 0}
    />
  );
}

type ScrollingNeckViewProps = Pick<NeckViewProps, 'diagram' | 'width' | 'height' | 'labelMode'> & {
  hasOverview?: boolean;
};

/** All 24 frets, scrolled to the diagram's range. */
export function ScrollingNeckView({ diagram, labelMode, ...neckProps }: ScrollingNeckViewProps) {
  const content = useNeckContent(diagram, { labelMode });
  return <ScrollingNeck {...content} {...neckProps} focusRange={diagram.fretRange} />;
}
