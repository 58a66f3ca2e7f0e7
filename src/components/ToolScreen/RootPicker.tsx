import { formatAccidentals, getNotePitchClass, listRootNames } from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';
import { usePreference } from '@/stores/preferencesStore';

interface RootPickerProps {
  /** An ASCII note name. It keeps its spelling, which a tutor's card may have set. */
  value: string;
  onChange: (root: string) => void;
}

export function RootPicker({ value, onChange }: RootPickerProps) {
  const { t } = useTranslation();
  const selectedPitchClass = getNotePitchClass(value);
  const options = listRootNames(usePreference('preferFlats'))
    .map((root, pitchClass) => (pitchClass === selectedPitchClass ? value : root))
    .map((root) => ({ value: root, label: formatAccidentals(root) }));

  return (
    <Picker
      caption={t('tools.root')}
      options={options}
      value={value}
      onChange={onChange}
      columnCount={4}
    />
  );
}
