import Guitar from 'lucide-react-native/icons/guitar';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAskTutor } from '@/hooks/useAskTutor';

/** `name` is the chord that has no shape, or null if the text names no chord. */
export function NoResults({ name }: { name: string | null }) {
  const { t } = useTranslation();
  const askTutor = useAskTutor();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {name === null ? (
        <EmptyState
          icon={SearchX}
          title={t('chords.notAChordTitle')}
          message={t('chords.notAChordMessage')}
        />
      ) : (
        <EmptyState
          icon={Guitar}
          title={t('chords.noShapeTitle', { name })}
          message={t('chords.noShapeMessage')}
          action={{
            label: t('tools.askTutor'),
            onPress: () => askTutor(t('chords.noShapeQuestion', { name })),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
