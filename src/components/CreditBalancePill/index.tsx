import { sumCredits, TURN_COSTS } from '@fretside/core';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccountStore } from '@/stores/accountStore';
import { useTopUpStore } from '@/stores/topUpStore';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Shows the credit balance, and opens the top-up sheet. */
export function CreditBalancePill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const creditCount = useAccountStore(({ profile }) => profile && sumCredits(profile.balance));
  const openTopUp = useTopUpStore((state) => state.openTopUp);
  if (creditCount === null) return null;
  const color = creditCount < TURN_COSTS.voice ? 'warningText' : 'text';

  return (
    <Touchable
      label={t('chat.balanceLabel', { credits: t('common.credits', { count: creditCount }) })}
      onPress={() => openTopUp('requested')}
      style={[styles.pill, { borderColor: colors.strongBorder }]}
    >
      <Zap size={14} color={colors[color]} fill={colors[color]} />
      <Text variant="bodyStrong" color={color} isTabular maxFontSizeMultiplier={1.2}>
        {creditCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
