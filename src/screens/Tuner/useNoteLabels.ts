import { formatNoteName, getOctave } from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/stores/preferencesStore';

/** Returns formatters for notes, spelled by the user's preference, and for strings. */
export function useNoteLabels() {
  const { t } = useTranslation();
  const preferFlats = usePreference('preferFlats');
  const getStringOrdinal = (stringIndex: number) =>
    t('tuner.stringOrdinals', { returnObjects: true })[stringIndex] ?? '';

  return {
    /** "F♯" */
    formatName: (midi: number) => formatNoteName(midi, preferFlats),
    /** "F♯3" */
    formatNote: (midi: number) => `${formatNoteName(midi, preferFlats)}${getOctave(midi)}`,
    /** "6th" */
    formatOrdinal: getStringOrdinal,
    /** "6th string" */
    formatString: (stringIndex: number) =>
      t('tuner.string', { ordinal: getStringOrdinal(stringIndex) }),
  };
}
