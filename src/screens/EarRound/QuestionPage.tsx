import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Answer } from '@/lib/earTraining/answers';
import type { Question } from '@/lib/earTraining/questions';
import { isRoundComplete, type Round, scoreRound } from '@/lib/earTraining/round';
import { getAnswerName, getExerciseTitle } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { AnswerCard } from './AnswerCard';
import { ChoiceButton, type ChoiceStatus } from './ChoiceButton';
import { ButtonRow } from './ButtonRow';
import { PromptPanel } from './PromptPanel';
import { RoundProgress } from './RoundProgress';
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

  const footer = isAnswered ? (
    <Button
      label={t(isRoundComplete(round) ? 'earTraining.seeResults' : 'earTraining.next')}
      onPress={onNext}
    />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Snail}
        label={t('earTraining.playSlower')}
        onPress={() => playDiagram(rightChoice.diagram, { isSlow: true })}
      />
      <Button
        icon={Volume2}
        label={t('earTraining.replay')}
        onPress={() => playDiagram(rightChoice.diagram)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header="close"
      title={getExerciseTitle(round.exercise)}
      footer={footer}
      contentStyle={styles.content}
    >
      <RoundProgress questionIndex={round.questionIndex} score={scoreRound(round)} />
      {isAnswered ? (
        <AnswerCard
          {...shownChoice}
          status={getStatus(shownChoice.choice)}
          isAnsweredCorrectly={chosenAnswer.id === question.answer.id}
          isDescending={question.isDescending}
        />
      ) : (
        <PromptPanel question={question} isPlaying={soundingChoice !== undefined} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingTop: spacing.tiny, paddingBottom: spacing.tiny },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
