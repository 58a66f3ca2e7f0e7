import { MAX_FRET, type MarkerLabelMode, type ResolvedNeckDiagram } from '@fretside/core';

import { NeckDiagram } from '@/components/NeckDiagram';
import { ScrollingNeck } from '@/components/ScrollingNeck';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { getHighestPlayedFret } from '@/lib/diagrams/diagramAudio';
import { expandFretRange } from '@/lib/diagrams/neckGeometry';

import { useNeckContent } from './useNeckContent';

const SHAPE_FRET_COUNT = 5;
const POSITION_FRET_COUNT = 7;
const OCTAVE_FRET_COUNT = 12;
/** A wide view shows more frets, so that none is much wider than a third of the height. */
const MAX_FRET_WIDTH_PER_HEIGHT = 0.36;

interface NeckViewProps {
  diagram: ResolvedNeckDiagram;
  width: number;
  height: number;
  labelMode?: MarkerLabelMode;
  hasFretNumbers?: boolean;
}

/** The part of the neck that matters. Of the whole neck it shows one octave, moving with the sound. */
export function NeckView({ diagram, labelMode, ...frameProps }: NeckViewProps) {
  const content = useNeckContent(diagram, labelMode);
  const stepIndex = useSoundingStep(diagram);
  const isShape = 'frets' in diagram;

  function getFretRange() {
    const { firstFret, lastFret } = diagram.fretRange;
    if (!isShape && lastFret - firstFret === MAX_FRET) {
      const endFret = Math.max(OCTAVE_FRET_COUNT, getHighestPlayedFret(diagram, stepIndex));
      return { firstFret: endFret - OCTAVE_FRET_COUNT, lastFret: endFret };
    }
    const fittingCount = Math.floor(
      frameProps.width / (frameProps.height * MAX_FRET_WIDTH_PER_HEIGHT),
    );
    const minCount = isShape ? SHAPE_FRET_COUNT : POSITION_FRET_COUNT;
    return expandFretRange(diagram.fretRange, Math.max(minCount, fittingCount));
  }

  const fretRange = getFretRange();
  return (
    <NeckDiagram
      {...content}
      {...frameProps}
      fretRange={fretRange}
      hasOpenColumn={diagram.playback.style === 'strum' || fretRange.firstFret === 0}
    />
  );
}

/** All 24 frets, scrolled to the part that matters. */
export function ScrollingNeckView({
  diagram,
  labelMode,
  ...frameProps
}: NeckViewProps & { hasOverview?: boolean }) {
  const content = useNeckContent(diagram, labelMode);
  return <ScrollingNeck {...content} {...frameProps} focusRange={diagram.fretRange} />;
}
