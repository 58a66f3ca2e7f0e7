import type { MarkerLabelMode, NeckLayout } from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getLabelMode } from '@/lib/diagrams/drawnMarkers';

interface LabelModeControlProps {
  layout: NeckLayout;
  value: MarkerLabelMode | undefined;
  onChange: (labelMode: MarkerLabelMode) => void;
  /** Without this it fills its parent. */
  segmentWidth?: number;
}

/** Switches between the labels that `layout` has. With only one kind it renders nothing. */
export function LabelModeControl({ layout, value, onChange, segmentWidth }: LabelModeControlProps) {
  const { t } = useTranslation();
  if (layout.labelModes.length < 2) return null;
  return (
    <SegmentedControl
      label={t('diagrams.labels')}
      options={layout.labelModes.map((mode) => ({
        value: mode,
        label: t(`diagrams.labelModes.${mode}`),
      }))}
      value={getLabelMode(layout, value)}
      onChange={onChange}
      segmentWidth={segmentWidth}
    />
  );
}
