import type { DiagramSpec } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DiagramCard } from '@/components/DiagramCard';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import { spacing } from '@/themes/tokens';

import { EdgeFades } from '@/components/ui/EdgeFades';
import { QuestionBubble } from './QuestionBubble';

const EXAMPLE_SPEC: DiagramSpec = { type: 'chord_voicing', params: { voicingId: 'F_x-x-3-2-1-1' } };

/** Shows what the tutor does to someone who cannot use it now. It needs no network. */
export function Preview({ isExpired = false }: { isExpired?: boolean }) {
  const { t } = useTranslation();
  const { width } = usePageSize();

  return (
    <EdgeFades>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="section" role="heading">
            {t(isExpired ? 'chat.preview.expiredHeadline' : 'chat.preview.headline')}
          </Text>
          <Text variant="callout" color="secondaryText">
            {t(isExpired ? 'chat.preview.expiredMessage' : 'chat.preview.message')}
          </Text>
        </View>
        <View style={styles.example}>
          <QuestionBubble text={t('chat.preview.question')} isSpoken />
          <View style={styles.answer}>
            <Text>{t('chat.preview.answer')}</Text>
            <DiagramCard spec={EXAMPLE_SPEC} width={width - 2 * spacing.gutter} />
          </View>
        </View>
      </ScrollView>
    </EdgeFades>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.small },
  heading: { gap: 2, paddingHorizontal: spacing.gutter },
  example: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.tiny },
  answer: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});
