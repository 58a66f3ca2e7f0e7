import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

interface ResendButtonProps {
  /** When the server accepts another request, in epoch milliseconds. */
  resendTimeMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendTimeMs, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  const seconds = Math.ceil((resendTimeMs - nowMs) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) {
    return (
      <Button
        variant="plain"
        isCompact
        label={t('signIn.resend')}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }
  return (
    <Text variant="callout" color="secondaryText" isCentered isTabular style={styles.countdown}>
      {t('signIn.resendIn', { seconds })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.medium },
});
