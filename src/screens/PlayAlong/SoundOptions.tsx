import { formatAccidentals, listRootNames, spellTonic } from '@fretside/core';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Picker } from '@/components/ui/Picker';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { usePlayAlong } from './playAlongContext';

function KeyPicker() {
  const { t } = useTranslation();
  const preferFlats = usePreference('preferFlats');
  const progressionId = usePlayAlong((state) => state.progression.id);
  const { tonicName, tonicPitchClass, mode } = usePlayAlong((state) => state.resolved);
  const selectProgression = usePlayAlong((state) => state.selectProgression);
  const spellRoot = (pitchClass: number) => spellTonic(pitchClass, mode, { preferFlats });
  const options = listRootNames(preferFlats).map((_, pitchClass) => ({
    value: pitchClass,
    label: pitchClass === tonicPitchClass ? tonicName : formatAccidentals(spellRoot(pitchClass)),
  }));

  return (
    <Picker
      caption={t('playAlong.key')}
      options={options}
      value={tonicPitchClass}
      onChange={(pitchClass) => selectProgression(progressionId, spellRoot(pitchClass))}
      columnCount={4}
    />
  );
}

function MuteChip({ setting }: { setting: 'isGuitarMuted' | 'isClickMuted' }) {
  const { t } = useTranslation();
  const isMuted = usePlayAlong((state) => state[setting]);
  const changeSettings = usePlayAlong((state) => state.changeSettings);
  const track = setting === 'isGuitarMuted' ? 'guitar' : 'click';
  return (
    <Chip
      label={t(`playAlong.${track}.name`)}
      spokenLabel={t(`playAlong.${track}.${isMuted ? 'unmute' : 'mute'}`)}
      icon={isMuted ? VolumeX : Volume2}
      variant={isMuted ? 'outline' : 'fill'}
      onPress={() => changeSettings({ [setting]: !isMuted })}
    />
  );
}

export function SoundOptions() {
  return (
    <View style={styles.options}>
      <View style={styles.key}>
        <KeyPicker />
      </View>
      <MuteChip setting="isGuitarMuted" />
      <MuteChip setting="isClickMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  key: { flexGrow: 1, alignItems: 'flex-start' },
});
