import { TURN_COSTS } from '@fretside/core';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TopUpPack } from '@/services/billing/types';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface PackRowProps {
  pack: TopUpPack;
  isBuying: boolean;
  onBuy: () => void;
}

export function PackRow({ pack, isBuying, onBuy }: PackRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const credits = t('common.credits', { count: pack.credits });

  return (
    <Touchable label={t('topUp.buyLabel', { credits, price: pack.localizedPrice })} onPress={onBuy}>
      <Card style={[styles.row, { borderColor: colors.strongBorder }]}>
        <View style={styles.badge}>
          <Zap size={20} color={accentColors.label} fill={accentColors.label} />
        </View>
        <View style={styles.texts}>
          <Text variant="title">{credits}</Text>
          <Text variant="caption" color="secondaryText">
            {t('topUp.packQuestions', {
              typed: Math.floor(pack.credits / TURN_COSTS.text),
              spoken: Math.floor(pack.credits / TURN_COSTS.voice),
            })}
          </Text>
        </View>
        <View style={[styles.price, { backgroundColor: colors.text }]}>
          {isBuying ? (
            <ActivityIndicator color={colors.invertedText} />
          ) : (
            <Text variant="label" color="invertedText" maxFontSizeMultiplier={1.4}>
              {pack.localizedPrice}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: accentColors.tone,
  },
  texts: { flex: 1 },
  price: {
    minWidth: 72,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
  },
});
