import {
  listChordVoicings,
  type MarkerLabelMode,
  resolveVoicing,
  type Voicing,
} from '@fretside/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiagramView } from '@/components/DiagramView';
import { LabelModeControl } from '@/components/LabelModeControl';
import { ToolScreen } from '@/components/ToolScreen';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { CaptionedGroup, FullBleed } from '@/components/ToolScreen/layout';
import { ToneTable } from '@/components/ToolScreen/ToneTable';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';

import { ShapeStrip } from './ShapeStrip';

interface ChordShapesProps {
  initialVoicing: Voicing;
  preferFlats: boolean | undefined;
}

export function ChordShapes({ initialVoicing, preferFlats }: ChordShapesProps) {
  const { t } = useTranslation();
  const { contentWidth, neckHeight } = useToolDimensions();
  const [voicingId, setVoicingId] = useState(initialVoicing.id);
  const [labelMode, setLabelMode] = useState<MarkerLabelMode>();
  const shapes = useMemo(
    () =>
      listChordVoicings(initialVoicing).map((voicing) => resolveVoicing(voicing, { preferFlats })),
    [initialVoicing, preferFlats],
  );
  const findShapeIndex = (id: string) => shapes.findIndex(({ voicing }) => voicing.id === id);
  const diagram = shapes[findShapeIndex(voicingId)]!;
  const { name } = diagram;

  return (
    <ToolScreen title={t('chords.detailTitle')} question={t('chords.question', { name })}>
      <DiagramHeading diagram={diagram} labelMode={labelMode} />
      <DiagramView
        diagram={diagram}
        width={contentWidth}
        height={neckHeight}
        labelMode={labelMode}
        isAnimated
      />
      <LabelModeControl layout={diagram} value={labelMode} onChange={setLabelMode} />
      <ToneTable layout={diagram} />
      <CaptionedGroup caption={t('chords.otherShapes', { name })}>
        <FullBleed>
          <ShapeStrip
            shapes={shapes}
            initialIndex={findShapeIndex(initialVoicing.id)}
            selectedId={voicingId}
            onSelect={setVoicingId}
          />
        </FullBleed>
      </CaptionedGroup>
    </ToolScreen>
  );
}
