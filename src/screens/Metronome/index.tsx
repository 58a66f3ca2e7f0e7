import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TapTempoButton } from '@/components/TapTempoButton';
import { Picker } from '@/components/ui/Picker';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTransportState } from '@/hooks/useTransport';
import { getMeter, TIME_SIGNATURES } from '@/lib/audio/meter';
import { listSubdivisions } from '@/lib/audio/metronomeLoop';
import { METRONOME_TEMPO_RANGE } from '@/lib/audio/tempo';
import {
  isMetronomeRunning,
  useMetronomeActions,
  useMetronomeSettings,
} from '@/stores/metronomeStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { BeatRow } from './BeatRow';
import { TempoDial } from './TempoDial';
import { TempoReadout } from './TempoReadout';

const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));
const SUBDIVISION_NAMES = { 1: 'off', 2: 'eighths', 3: 'triplets', 4: 'sixteenths' } as const;

function StartStopButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { start, stop } = useMetronomeActions();
  const isRunning = useTransportState(isMetronomeRunning);
  const Icon = isRunning ? Pause : Play;
  return (
    <Touchable
      label={t(isRunning ? 'metronome.stop' : 'metronome.start')}
      onPress={isRunning ? stop : start}
      style={[styles.footerButton, styles.startStop, { backgroundColor: colors.text }]}
    >
      <Icon size={28} color={colors.invertedText} fill={colors.invertedText} />
    </Touchable>
  );
}

export function MetronomeScreen() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { bpm, timeSignature, subdivision } = useMetronomeSettings();
  const { setBpm, setTimeSignature, setSubdivision } = useMetronomeActions();
  useKeepAwake(useIsFocused());

  const isCompound = getMeter(timeSignature).beatsPerPulse > 1;
  const subdivisionOptions = listSubdivisions(timeSignature).map((value) => ({
    value,
    // Halving the eighth notes of 6/8 gives sixteenths.
    label: t(`metronome.subdivisions.${SUBDIVISION_NAMES[isCompound && value === 2 ? 4 : value]}`),
  }));

  return (
    <Screen
      title={t('metronome.title')}
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <TapTempoButton
            range={METRONOME_TEMPO_RANGE}
            onChange={setBpm}
            style={styles.footerButton}
          />
          <StartStopButton />
        </View>
      }
    >
      <BeatRow timeSignature={timeSignature} subdivision={subdivision} />
      <View style={styles.tempo}>
        <TempoReadout bpm={bpm} isCompound={isCompound} onChange={setBpm} />
        <TempoDial bpm={bpm} width={width - 2 * spacing.gutter} onChange={setBpm} />
      </View>
      <View style={styles.pickers}>
        <Picker
          caption={t('metronome.time')}
          options={TIME_SIGNATURE_OPTIONS}
          value={timeSignature}
          onChange={setTimeSignature}
          columnCount={4}
        />
        <Picker
          caption={t('metronome.subdivide')}
          options={subdivisionOptions}
          value={subdivision}
          onChange={setSubdivision}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-around', gap: spacing.small },
  tempo: { gap: spacing.medium },
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.small,
  },
  footer: { flexDirection: 'row', gap: spacing.medium },
  footerButton: { flex: 1, minHeight: 68, paddingHorizontal: spacing.medium },
  startStop: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
