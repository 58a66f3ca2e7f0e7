import { useNavigation, useRoute } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useMetronomeBeat } from '@/hooks/useMetronomeBeat';
import { useTransportState } from '@/hooks/useTransport';
import { getMeter } from '@/lib/audio/meter';
import {
  isMetronomeRunning,
  useMetronomeActions,
  useMetronomeSettings,
} from '@/stores/metronomeStore';
import { accentColors, radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

function BeatBars({ beatCount }: { beatCount: number }) {
  const { colors } = useTheme();
  const { beatIndex: soundingIndex } = useMetronomeBeat();
  const soundingColor = soundingIndex === 0 ? accentColors.root : accentColors.tone;
  return (
    <View style={styles.beats}>
      {Array.from({ length: beatCount }, (_, beatIndex) => (
        <View
          key={beatIndex}
          style={[
            styles.beat,
            beatIndex === 0 && styles.firstBeat,
            { backgroundColor: beatIndex === soundingIndex ? soundingColor : colors.strongBorder },
          ]}
        />
      ))}
    </View>
  );
}

function RunningMetronome() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { bpm, timeSignature } = useMetronomeSettings();
  const { stop } = useMetronomeActions();
  const isSuspended = useTransportState(({ status }) => status === 'suspended');
  // A locked phone would send the app to the background, which stops the metronome.
  useKeepAwake();
  const summary = isSuspended
    ? t('metronome.suspended')
    : t('metronome.summary', { bpm, timeSignature });

  return (
    <View style={[styles.indicator, { backgroundColor: colors.fill }]}>
      <Touchable
        label={t('metronome.open', { summary })}
        onPress={() => navigation.navigate('Metronome', undefined, { pop: true })}
        style={styles.link}
      >
        <BeatBars beatCount={getMeter(timeSignature).beatsPerBar} />
        <View style={styles.summary}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {t('metronome.title')}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Square}
        isSolid
        label={t('metronome.stop')}
        onPress={stop}
      />
    </View>
  );
}

/** The running metronome on other screens. It takes a row of its own, so it covers nothing. */
export function MetronomeIndicator() {
  const isRunning = useTransportState(isMetronomeRunning);
  const route = useRoute();
  return isRunning && route.name !== 'Metronome' ? <RunningMetronome /> : null;
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.tiny,
    paddingRight: spacing.tiny,
    borderRadius: radii.round,
  },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.gutter,
  },
  summary: { flex: 1, paddingVertical: spacing.tiny },
  beats: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  beat: { width: 8, height: 14, borderRadius: 3 },
  firstBeat: { height: 20 },
});
