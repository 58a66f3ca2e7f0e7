import type { NeckLayout } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

/** Each note of a scale or chord above its degree. */
export function ToneTable({ layout: { noteNames, degrees } }: { layout: NeckLayout }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.table}>
      {noteNames.map((note, toneIndex) => {
        const degree = degrees[toneIndex] ?? '';
        return (
          <View
            key={note}
            accessible
            aria-label={t('tools.tone', { note, degree })}
            style={styles.tone}
          >
            <Text
              variant="section"
              color={degree === '1' ? 'rootText' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {note}
            </Text>
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
              {degree}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingHorizontal: spacing.tiny, paddingVertical: spacing.medium },
  tone: { flex: 1, alignItems: 'center' },
});
