import {
  CAGED_SHAPES,
  KEY_MODES,
  POWER_CHORD_STRINGS,
  TRIAD_INVERSIONS,
  TRIAD_QUALITIES,
  TRIAD_STRING_SETS,
} from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ToolScreen/ChoiceChips';
import { ControlRow } from '@/components/ToolScreen/layout';
import { RootPicker } from '@/components/ToolScreen/RootPicker';
import { Picker } from '@/components/ui/Picker';

import { getCagedQuality, type ShapeSelection } from './shapeSelection';

interface ShapeControlProps {
  selection: ShapeSelection;
  onChange: (changes: Partial<ShapeSelection>) => void;
}

/** Chooses the chord. */
export function ChordPickers({ selection, onChange }: ShapeControlProps) {
  const { t } = useTranslation();
  const isTriad = selection.family === 'triad';

  return (
    <ControlRow>
      <RootPicker value={selection.root} onChange={(root) => onChange({ root })} />
      {selection.family !== 'power_chord' && (
        <Picker
          caption={t('shapes.type')}
          options={(isTriad ? TRIAD_QUALITIES : KEY_MODES).map((quality) => ({
            value: quality,
            label: t(`shapes.qualities.${quality}`),
          }))}
          value={isTriad ? selection.quality : getCagedQuality(selection.quality)}
          onChange={(quality) => onChange({ quality })}
        />
      )}
      {isTriad && (
        <Picker
          caption={t('shapes.strings')}
          options={TRIAD_STRING_SETS.map((stringSet) => ({ value: stringSet, label: stringSet }))}
          value={selection.stringSet}
          onChange={(stringSet) => onChange({ stringSet })}
        />
      )}
    </ControlRow>
  );
}

/** Chooses where on the neck the chord is played. */
export function ShapeChips({ selection, onChange }: ShapeControlProps) {
  const { t } = useTranslation();
  const caption = t(`shapes.choices.${selection.family}`);

  switch (selection.family) {
    case 'caged':
      return (
        <ChoiceChips
          caption={caption}
          options={CAGED_SHAPES.map((shape) => ({
            value: shape,
            label: shape,
            spokenLabel: t('diagrams.shape', { shape }),
          }))}
          value={selection.shape}
          onChange={(shape) => onChange({ shape })}
        />
      );
    case 'power_chord':
      return (
        <ChoiceChips
          caption={caption}
          options={POWER_CHORD_STRINGS.map((rootString) => ({
            value: rootString,
            label: t(`diagrams.rootStrings.${rootString}`),
          }))}
          value={selection.rootString}
          onChange={(rootString) => onChange({ rootString })}
        />
      );
    case 'triad':
      return (
        <ChoiceChips
          caption={caption}
          options={TRIAD_INVERSIONS.map((inversion) => ({
            value: inversion,
            label: t(`shapes.inversions.${inversion}`),
            spokenLabel: t(`diagrams.inversions.${inversion}`),
          }))}
          value={selection.inversion}
          onChange={(inversion) => onChange({ inversion })}
        />
      );
  }
}
