import { TURN_COSTS } from '@fretside/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { IDLE_TIMEOUT_MINUTES } from '@/lib/handsFree/reducer';
import type { EndReason, PauseReason, Phase } from '@/lib/handsFree/types';
import { getErrorText } from '@/locales/i18n';
import { useTopUpStore } from '@/stores/topUpStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useIsCompact } from './useIsCompact';
import { usePublishedStatus } from './usePublishedStatus';

const ICONS: Partial<Record<EndReason | PauseReason, LucideIcon>> = {
  offline: WifiOff,
  planRequired: Lock,
  outOfCredits: Zap,
  unblocked: Check,
  rateLimited: Hourglass,
  repeatedFailures: CircleAlert,
};

interface StoppedStatusProps {
  phase: Extract<Phase, { type: 'paused' | 'ended' }>;
  onResume: () => void;
}

/** Says why the microphone is off, and offers the next step. */
export function StoppedStatus({ phase, onResume }: StoppedStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const openTopUp = useTopUpStore((state) => state.openTopUp);

  const textKey =
    phase.type === 'paused'
      ? (`handsFree.pauses.${phase.reason}` as const)
      : (`handsFree.ends.${phase.reason}` as const);
  const title = t(`${textKey}.title`);
  const message = t(`${textKey}.message`, {
    ...TURN_COSTS,
    idleMinutes: IDLE_TIMEOUT_MINUTES,
    errorText: 'error' in phase ? getErrorText(phase.error) : '',
  });
  useAnnouncement(`${title}. ${message}`);
  usePublishedStatus({ title, isListening: false });

  function getAction() {
    switch (phase.reason) {
      case 'outOfCredits':
        return { label: t('handsFree.topUp'), onPress: () => openTopUp('voice') };
      case 'planRequired': {
        const openPaywall = () => navigation.dispatch(StackActions.replace('Paywall'));
        return { label: t('chat.preview.seePlans'), onPress: openPaywall };
      }
      default: {
        const isDisabled = phase.reason === 'offline';
        return { label: t('handsFree.resume'), icon: Mic, isDisabled, onPress: onResume };
      }
    }
  }

  const Icon = ICONS[phase.reason] ?? MicOff;
  return (
    <View style={[styles.panel, { backgroundColor: colors.fill }]}>
      <View style={styles.titleRow}>
        <Icon size={24} color={colors.text} />
        <Text variant={isCompact ? 'section' : 'headline'} role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text
        variant={isCompact ? 'callout' : 'body'}
        color="secondaryText"
        maxFontSizeMultiplier={1.5}
      >
        {message}
      </Text>
      <Button {...getAction()} isCompact={isCompact} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.tiny,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  action: { marginTop: spacing.small },
});
