import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { useDiagramPlayback } from '@/hooks/useDiagramPlayback';
import type { Answer } from '@/lib/earTraining/answers';
import { resolveChoice } from '@/lib/earTraining/choiceDiagrams';
import type { Question } from '@/lib/earTraining/questions';
import type { Round } from '@/lib/earTraining/round';
import { getAnswerName, getFullAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { ChoiceButton } from './ChoiceButton';

function ReplayButton({ question, choice }: { question: Question; choice: Answer }) {
  const preferFlats = usePreference('preferFlats');
  const diagram = useMemo(
    () => resolveChoice(question, choice, preferFlats),
    [choice, preferFlats, question],
  );
  const { isPlaying, togglePlayback } = useDiagramPlayback(diagram);

  return (
    <ChoiceButton
      name={getAnswerName(choice, preferFlats)}
      status={choice.id === question.answer.id ? 'right' : 'wrong'}
      isSounding={isPlaying}
      onPress={togglePlayback}
    />
  );
}

/** Each missed question, with the right sound beside the chosen one. */
export function MistakeList({ round }: { round: Round }) {
  const { t } = useTranslation();
  const preferFlats = usePreference('preferFlats');

  return (
    <ListSection title={t('earTraining.mistakes')}>
      {round.chosenAnswers.map((chosenAnswer, questionIndex) => {
        const question = round.questions[questionIndex]!;
        if (chosenAnswer.id === question.answer.id) return null;
        return (
          <View key={questionIndex} style={styles.row}>
            <Text variant="caption" color="secondaryText">
              {t('earTraining.mistake', {
                number: questionIndex + 1,
                name: getFullAnswerName(question.answer, preferFlats),
              })}
            </Text>
            <View style={styles.buttons}>
              <ReplayButton question={question} choice={question.answer} />
              <ReplayButton question={question} choice={chosenAnswer} />
            </View>
          </View>
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small, paddingVertical: spacing.medium },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
