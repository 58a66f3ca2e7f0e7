import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Waveform } from '@/components/Waveform';
import { useChangePreferences } from '@/hooks/useChangePreferences';
import { usePageSize } from '@/hooks/usePageSize';
import type { Notice } from '@/lib/handsFree/types';
import { usePreference } from '@/stores/preferencesStore';
import { accentColors, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useIsCompact } from './useIsCompact';
import { usePublishedStatus } from './usePublishedStatus';

const MAX_WAVEFORM_WIDTH = 280;
const CONTROLS_WIDTH = 2 * (spacing.gutter + sizes.touchTarget + spacing.medium);

const WAVEFORMS = {
  starting: { mode: 'still', color: 'string' },
  listening: { mode: 'input', color: 'toneText' },
  hearing: { mode: 'input', color: 'rootText' },
  heard: { mode: 'sweep', color: 'rootText' },
  thinking: { mode: 'sweep', color: 'secondaryText' },
  speaking: { mode: 'output', color: 'text' },
  playing: { mode: 'output', color: 'sounding' },
} as const;

interface LoopStatusProps {
  status: keyof typeof WAVEFORMS;
  notice: Notice | null;
  onPause: () => void;
  onSkip: () => void;
}

/** It announces nothing, because the microphone would take a screen reader's voice for speech. */
export function LoopStatus({ status, notice, onPause, onSkip }: LoopStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = usePageSize();
  const isCompact = useIsCompact();
  const hasVoiceReplies = usePreference('voiceReplies');
  const changePreferences = useChangePreferences();
  const { mode, color } = WAVEFORMS[status];
  const isSounding = mode === 'output';
  const hasNotice = notice !== null && status !== 'hearing';
  const title = t(`handsFree.statuses.${status}.title`);
  usePublishedStatus({ title, isListening: mode === 'input' });

  function getHint(): string {
    if (hasNotice) return t(`handsFree.notices.${notice}`);
    if (status === 'listening' && !hasVoiceReplies) return t('handsFree.mutedHint');
    return t(`handsFree.statuses.${status}.hint`);
  }

  return (
    <View style={!isCompact && styles.spacious}>
      <View style={styles.controls}>
        <IconButton
          icon={hasVoiceReplies ? Volume2 : VolumeX}
          label={t(hasVoiceReplies ? 'handsFree.muteReplies' : 'handsFree.unmuteReplies')}
          onPress={() => changePreferences({ voiceReplies: !hasVoiceReplies })}
        />
        <Waveform
          mode={mode}
          color={color === 'sounding' ? accentColors.sounding : colors[color]}
          width={Math.min(windowWidth - CONTROLS_WIDTH, MAX_WAVEFORM_WIDTH)}
          height={isCompact ? sizes.touchTarget : 68}
          barWidth={5}
        />
        <IconButton
          icon={isSounding ? SkipForward : Pause}
          isSolid
          label={t(isSounding ? 'handsFree.skip' : 'handsFree.pause')}
          onPress={isSounding ? onSkip : onPause}
        />
      </View>
      <Text variant={isCompact ? 'headline' : 'pageTitle'} isCentered>
        {title}
      </Text>
      <Text
        variant={isCompact ? 'callout' : 'body'}
        color={hasNotice ? 'warningText' : 'secondaryText'}
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {getHint()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  spacious: { gap: spacing.tiny, paddingTop: spacing.medium },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
