import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOff from 'lucide-react-native/icons/repeat-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TapTempoButton } from '@/components/TapTempoButton';
import { TempoStepButton } from '@/components/TempoStepButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTransportState } from '@/hooks/useTransport';
import { PLAY_ALONG_TEMPO_RANGE } from '@/lib/audio/tempo';
import { isPlayAlongRunning, selectBpm } from '@/stores/playAlongStore';
import { sizes } from '@/themes/tokens';

import { usePlayAlongLayout } from './layout';
import { usePlayAlong } from './playAlongContext';

export function LoopButton() {
  const { t } = useTranslation();
  const isLooping = usePlayAlong((state) => state.isLooping);
  const changeSettings = usePlayAlong((state) => state.changeSettings);
  return (
    <IconButton
      icon={isLooping ? Repeat : RepeatOff}
      label={t('playAlong.loop')}
      color={isLooping ? 'toneText' : 'secondaryText'}
      isSelected={isLooping}
      onPress={() => changeSettings({ isLooping: !isLooping })}
    />
  );
}

function TempoControls() {
  const { t } = useTranslation();
  const bpm = usePlayAlong(selectBpm);
  const defaultBpm = usePlayAlong((state) => state.progression.bpmDefault);
  const changeSettings = usePlayAlong((state) => state.changeSettings);
  const tempoProps = {
    range: PLAY_ALONG_TEMPO_RANGE,
    onChange: (userBpm: number) => changeSettings({ userBpm }),
  };

  return (
    <>
      <View style={styles.stepper}>
        <TempoStepButton direction="slower" bpm={bpm} {...tempoProps} />
        <Touchable
          label={t('diagrams.tempo', { bpm })}
          accessibilityHint={t('playAlong.resetTempo', { bpm: defaultBpm })}
          onPress={() => changeSettings({ userBpm: null })}
          style={styles.readout}
        >
          <Text variant="headline" isTabular maxFontSizeMultiplier={1.1} style={styles.bpm}>
            {bpm}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {t('playAlong.bpm')}
          </Text>
        </Touchable>
        <TempoStepButton direction="faster" bpm={bpm} {...tempoProps} />
      </View>
      <TapTempoButton isCompact {...tempoProps} />
    </>
  );
}

/** A narrow phone has its loop button in the header. */
export function Deck() {
  const { t } = useTranslation();
  const { isNarrow, playButtonSize } = usePlayAlongLayout();
  const isRunning = useTransportState(isPlayAlongRunning);
  const togglePlayback = usePlayAlong((state) => (isRunning ? state.pause : state.play));

  return (
    <View style={styles.deck}>
      <TempoControls />
      {!isNarrow && <LoopButton />}
      <IconButton
        variant="primary"
        icon={isRunning ? Pause : Play}
        label={t(isRunning ? 'playAlong.pause' : 'playAlong.play')}
        size={playButtonSize}
        isSolid
        onPress={togglePlayback}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  readout: { minWidth: 66, minHeight: sizes.touchTarget, alignItems: 'center' },
  bpm: { lineHeight: 30 },
});
