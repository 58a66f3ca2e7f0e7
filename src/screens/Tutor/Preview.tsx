import type { DiagramSpec } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiagramCard } from '@/components/DiagramCard';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

import { QuestionBubble } from './QuestionBubble';

const EXAMPLE_SPEC: DiagramSpec = { type: 'chord_voicing', params: { voicingId: 'F_x-x-3-2-1-1' } };

/** Shows what the tutor does to someone who cannot use it yet. It needs no network. */
export function Preview({ pitch }: { pitch: string }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Text color="secondaryText" style={styles.inset}>
        {pitch}
      </Text>
      <View style={styles.example}>
        <QuestionBubble text={t('chat.preview.question')} isSpoken />
        <View style={[styles.inset, styles.answer]}>
          <Text>{t('chat.preview.answer')}</Text>
          <DiagramCard spec={EXAMPLE_SPEC} width={width - 2 * spacing.gutter} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.small },
  inset: { paddingHorizontal: spacing.gutter },
  example: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.small },
  answer: { gap: spacing.medium },
});
