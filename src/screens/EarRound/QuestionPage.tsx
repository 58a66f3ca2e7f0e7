import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Answer } from '@/lib/earTraining/answers';
import type { Question } from '@/lib/earTraining/questions';
import { isRoundComplete, type Round, scoreRound } from '@/lib/earTraining/round';
import { getAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { AnswerCard } from './AnswerCard';
import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';
import { PromptPanel } from './PromptPanel';
import { RoundProgress } from './RoundProgress';
import { RoundScreen } from './RoundScreen';
import { useQuestionAudio } from './useQuestionAudio';

interface QuestionPageProps {
  round: Round;
  question: Question;
  onAnswer: (choice: Answer) => void;
  onNext: () => void;
}

export function QuestionPage({ round, question, onAnswer, onNext }: QuestionPageProps) {
  const { t } = useTranslation();
  const preferFlats = usePreference('preferFlats');
  const { choices, rightChoice, soundingChoice, playDiagram } = useQuestionAudio(question);
  const chosenAnswer = round.chosenAnswers[round.questionIndex];
  const isAnswered = chosenAnswer !== undefined;
  const verdict = t(
    chosenAnswer?.id === question.answer.id ? 'earTraining.correct' : 'earTraining.wrong',
  );
  const shownChoice = soundingChoice ?? rightChoice;
  useAnnouncement(
    isAnswered ? `${verdict}: ${getAnswerName(question.answer, preferFlats)}` : undefined,
  );

  function getStatus({ id }: Answer): ChoiceStatus {
    if (!isAnswered) return 'unanswered';
    if (id === question.answer.id) return 'right';
    return id === chosenAnswer.id ? 'wrong' : 'other';
  }

  const footer = (
    <Button
      label={t(isRoundComplete(round) ? 'earTraining.seeResults' : 'earTraining.next')}
      variant={isAnswered ? 'primary' : 'secondary'}
      isDisabled={!isAnswered}
      onPress={onNext}
    />
  );

  return (
    <RoundScreen exercise={round.exercise} footer={footer} contentStyle={styles.content}>
      <RoundProgress questionIndex={round.questionIndex} score={scoreRound(round)} />
      {isAnswered ? (
        <AnswerCard
          {...shownChoice}
          status={getStatus(shownChoice.choice)}
          isAnsweredCorrectly={chosenAnswer.id === question.answer.id}
          isDescending={question.isDescending}
        />
      ) : (
        <PromptPanel
          question={question}
          isPlaying={soundingChoice !== undefined}
          onReplay={(options) => playDiagram(rightChoice.diagram, options)}
        />
      )}
      <View style={styles.choices}>
        {choices.map(({ choice, diagram }) => (
          <ChoiceButton
            key={choice.id}
            name={getAnswerName(choice, preferFlats)}
            status={getStatus(choice)}
            isSounding={isAnswered && choice === soundingChoice?.choice}
            onPress={() => (isAnswered ? playDiagram(diagram) : onAnswer(choice))}
          />
        ))}
      </View>
    </RoundScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingTop: spacing.tiny, paddingBottom: spacing.tiny },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
