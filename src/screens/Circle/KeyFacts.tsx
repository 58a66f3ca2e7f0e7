import type { ResolvedCircle } from '@fretside/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getKeyName, getSignatureText } from '@/locales/diagramText';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface KeyFactsProps {
  circle: ResolvedCircle;
  onSelectRelativeKey: () => void;
}

export function KeyFacts({
  circle: { signature, relativeKey },
  onSelectRelativeKey,
}: KeyFactsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const caption = t(`circle.relativeKeys.${relativeKey.mode}`);
  const value = getKeyName(relativeKey.tonicName, relativeKey.mode);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.signature}>
        <Text variant="caption" color="secondaryText">
          {t('circle.signature')}
        </Text>
        <Text variant="bodyStrong">{signature.join(' ') || getSignatureText(0)}</Text>
      </View>
      <Touchable
        label={t('common.pickerLabel', { caption, value })}
        onPress={onSelectRelativeKey}
        style={[styles.relativeKey, { borderColor: colors.border }]}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
        <ArrowLeftRight size={16} color={colors.secondaryText} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.small, paddingVertical: 10 },
  signature: { flex: 5, justifyContent: 'center' },
  relativeKey: {
    flex: 4,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.medium,
    borderLeftWidth: 1,
  },
  texts: { flex: 1 },
});
