import type { ResolvedDiagram, ResolvedStrum } from '@fretside/core';

import { StrumDiagram } from '@/components/StrumDiagram';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';

import { CircleView } from './CircleView';
import { NeckView, type NeckViewOptions } from './NeckView';
import { ProgressionView } from './ProgressionView';

interface DiagramViewProps<Diagram = ResolvedDiagram> extends NeckViewOptions {
  /** Keep its identity between renders: the drawing is memoized on it. */
  diagram: Diagram;
}

function StrumView({ diagram, width, height }: DiagramViewProps<ResolvedStrum>) {
  const { slots } = diagram;
  const stepIndex = useSoundingStep(diagram);
  const slotIndex = stepIndex === null ? null : stepIndex % slots.length;
  return <StrumDiagram slots={slots} soundingSlotIndex={slotIndex} width={width} height={height} />;
}

/** Draws any diagram at the given size, and highlights what sounds while it plays. */
export function DiagramView({ diagram, ...props }: DiagramViewProps) {
  switch (diagram.kind) {
    case 'neck':
      return <NeckView diagram={diagram} {...props} />;
    case 'progression':
      return <ProgressionView diagram={diagram} {...props} />;
    case 'strum':
      return <StrumView diagram={diagram} {...props} />;
    case 'circle':
      return <CircleView diagram={diagram} {...props} />;
  }
}
