import {
  CHORD_QUALITIES,
  type ChordQuality,
  formatAccidentals,
  getChordSuffix,
  listRootNames,
} from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';

/** Null matches all. */
export interface ChordFilter {
  root: number | null;
  quality: ChordQuality | null;
}

interface ChordFiltersProps {
  filter: ChordFilter;
  preferFlats: boolean;
  onChange: (filter: ChordFilter) => void;
}

export function ChordFilters({ filter, preferFlats, onChange }: ChordFiltersProps) {
  const { t } = useTranslation();
  const allOption = { value: null, label: t('chords.all') };
  const rootOptions = listRootNames(preferFlats).map((root, pitchClass) => ({
    value: pitchClass,
    label: formatAccidentals(root),
  }));
  const qualityOptions = CHORD_QUALITIES.map((quality) => ({
    value: quality,
    label:
      quality === 'major' || quality === 'minor'
        ? t(`chords.qualities.${quality}`)
        : formatAccidentals(getChordSuffix(quality)),
  }));

  return (
    <>
      <Picker
        caption={t('tools.root')}
        options={[...rootOptions, allOption]}
        value={filter.root}
        onChange={(root) => onChange({ ...filter, root })}
        columnCount={4}
      />
      <Picker
        caption={t('chords.type')}
        options={[allOption, ...qualityOptions]}
        value={filter.quality}
        onChange={(quality) => onChange({ ...filter, quality })}
        columnCount={3}
      />
    </>
  );
}
