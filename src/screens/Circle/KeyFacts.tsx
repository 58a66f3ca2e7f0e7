import type { ResolvedCircle } from '@fretside/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageSize } from '@/hooks/usePageSize';
import { getKeyName, getSignatureText } from '@/locales/diagramText';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Per unit of font scale. On a narrower page the two facts stack. */
const MIN_ROW_PAGE_WIDTH = 350;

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
  const { width, fontScale } = usePageSize();
  const isRow = width / fontScale >= MIN_ROW_PAGE_WIDTH;
  const caption = t(`circle.relativeKeys.${relativeKey.mode}`);
  const value = getKeyName(relativeKey.tonicName, relativeKey.mode);

  return (
    <Card style={[styles.card, isRow && styles.row]}>
      <View accessible style={isRow && styles.signatureColumn}>
        <Text variant="caption" color="secondaryText">
          {t('circle.signature')}
        </Text>
        <Text variant="bodyStrong">{signature.join(' ') || getSignatureText(0)}</Text>
      </View>
      <Touchable
        label={t('common.pickerLabel', { caption, value })}
        onPress={onSelectRelativeKey}
        style={[
          styles.relativeKey,
          isRow && styles.relativeKeyColumn,
          { borderColor: colors.border },
        ]}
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
  card: { gap: spacing.small, paddingVertical: 10 },
  row: { flexDirection: 'row' },
  signatureColumn: { flex: 5, justifyContent: 'center' },
  relativeKey: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  relativeKeyColumn: { flex: 4, paddingLeft: spacing.medium, borderLeftWidth: 1 },
  texts: { flex: 1 },
});
