import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Plan } from '@/services/billing/types';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Keeps both plans in view above the footer. */
const MAX_CAPTION_FONT_SCALE = 1.4;

interface PlanOptionProps {
  plan: Plan;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isCurrent, isSelected, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = isCurrent ? t('paywall.currentPlan', { name: plan.name }) : plan.name;
  const credits = t('paywall.planCredits', { count: plan.monthlyCredits });
  const period = t(`paywall.periods.${plan.period}`);
  const SelectionIcon = isSelected ? CircleCheck : Circle;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('paywall.planLabel', { name, credits, price: plan.localizedPrice, period })}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
    >
      <Card style={[styles.card, { borderColor: isSelected ? colors.text : colors.border }]}>
        <SelectionIcon size={22} color={isSelected ? colors.text : colors.string} />
        <View style={styles.plan}>
          <Text variant="title">{name}</Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          >
            {credits}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="title">{plan.localizedPrice}</Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          >
            {period}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 10,
    borderWidth: 2,
  },
  plan: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
