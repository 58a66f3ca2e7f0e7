import { type MarkerLabelMode, resolveDiagram } from '@fretside/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiagramView } from '@/components/DiagramView';
import { LabelModeControl } from '@/components/LabelModeControl';
import { ToolScreen } from '@/components/ToolScreen';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/navigation/routes';

import { ChordPickers, ShapeChips } from './ShapeControls';
import { ShapeOverview } from './ShapeOverview';
import {
  createSelection,
  createShapeSpec,
  SHAPE_FAMILIES,
  type ShapeSelection,
} from './shapeSelection';

/** Leaves room for the overview below the neck. */
const NECK_HEIGHT_FACTOR = 0.88;

export function ShapesScreen({ route }: RootScreenProps<'Shapes'>) {
  const { t } = useTranslation();
  const { contentWidth, neckHeight } = useToolDimensions();
  const [selection, setSelection] = useState(() => createSelection(route.params?.spec));
  const [labelMode, setLabelMode] = useState<MarkerLabelMode>();
  const diagram = useMemo(() => resolveDiagram(createShapeSpec(selection)), [selection]);
  const { family, shape } = selection;
  const { name } = diagram;

  function updateSelection(changes: Partial<ShapeSelection>): void {
    setSelection({ ...selection, ...changes });
  }

  return (
    <ToolScreen
      title={t('tools.names.Shapes')}
      question={t(`shapes.questions.${family}`, { name, shape })}
    >
      <SegmentedControl
        label={t('shapes.family')}
        options={SHAPE_FAMILIES.map((value) => ({ value, label: t(`shapes.families.${value}`) }))}
        value={family}
        onChange={(value) => updateSelection({ family: value })}
      />
      <ChordPickers selection={selection} onChange={updateSelection} />
      <DiagramHeading diagram={diagram} labelMode={labelMode} />
      <DiagramView
        diagram={diagram}
        width={contentWidth}
        height={neckHeight * NECK_HEIGHT_FACTOR}
        labelMode={labelMode}
        isAnimated
      />
      <ShapeChips selection={selection} onChange={updateSelection} />
      <ShapeOverview selection={selection} width={contentWidth} />
      <LabelModeControl layout={diagram} value={labelMode} onChange={setLabelMode} />
    </ToolScreen>
  );
}
