import { type MarkerLabelMode, resolveDiagram, SCALE_IDS, type ScaleId } from '@fretside/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollingNeckView } from '@/components/DiagramView/NeckView';
import { LabelModeControl } from '@/components/LabelModeControl';
import { ToolScreen } from '@/components/ToolScreen';
import { ChoiceChips } from '@/components/ToolScreen/ChoiceChips';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { ControlRow, FullBleed } from '@/components/ToolScreen/layout';
import { RootPicker } from '@/components/ToolScreen/RootPicker';
import { ToneTable } from '@/components/ToolScreen/ToneTable';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Picker } from '@/components/ui/Picker';
import { getDiagramTitle } from '@/locales/diagramText';
import type { RootScreenProps } from '@/navigation/routes';

interface ScaleParams {
  root: string;
  scale: ScaleId;
  position?: number;
}

const DEFAULT_PARAMS: ScaleParams = { root: 'A', scale: 'minor_pentatonic', position: 1 };

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function ScalesScreen({ route }: RootScreenProps<'Scales'>) {
  const { t } = useTranslation();
  const { pageWidth, neckHeight } = useToolDimensions();
  const [params, setParams] = useState<ScaleParams>(route.params?.spec.params ?? DEFAULT_PARAMS);
  const [labelMode, setLabelMode] = useState<MarkerLabelMode>();
  const diagram = useMemo(() => resolveDiagram({ type: 'scale', params }), [params]);

  const scaleOptions = SCALE_IDS.map((scale) => ({
    value: scale,
    label: capitalizeText(t(`diagrams.scales.${scale}`)),
  }));
  const positionOptions = [
    { value: undefined, label: t('scales.allPositions'), spokenLabel: t('diagrams.allPositions') },
    ...diagram.positionRanges.map((_, positionIndex) => ({
      value: positionIndex + 1,
      label: String(positionIndex + 1),
      spokenLabel: t('diagrams.position', { position: positionIndex + 1 }),
    })),
  ];

  return (
    <ToolScreen
      title={t('tools.names.Scales')}
      question={t('scales.question', { title: getDiagramTitle(diagram) })}
    >
      <ControlRow>
        <RootPicker value={params.root} onChange={(root) => setParams({ ...params, root })} />
        <Picker
          caption={t('scales.scale')}
          options={scaleOptions}
          value={params.scale}
          onChange={(scale) => setParams({ ...params, scale })}
        />
      </ControlRow>
      <DiagramHeading
        diagram={diagram}
        caption={t(`scales.characters.${params.scale}`)}
        labelMode={labelMode}
      />
      <FullBleed>
        <ScrollingNeckView
          diagram={diagram}
          width={pageWidth}
          height={neckHeight}
          labelMode={labelMode}
          hasOverview
        />
      </FullBleed>
      <ChoiceChips
        caption={t('scales.position')}
        options={positionOptions}
        value={params.position}
        onChange={(position) => setParams({ ...params, position })}
      />
      <LabelModeControl layout={diagram} value={labelMode} onChange={setLabelMode} />
      <ToneTable layout={diagram} />
    </ToolScreen>
  );
}
