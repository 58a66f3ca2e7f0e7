import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useStopDiagramOnBlur } from '@/hooks/useDiagramPlayback';
import { isRoundComplete } from '@/lib/earTraining/round';
import type { RootScreenProps } from '@/navigation/routes';
import { createEarRoundStore } from '@/stores/earRoundStore';
import { useAppScope } from '@/stores/scopeContext';

import { QuestionPage } from './QuestionPage';
import { SummaryPage } from './SummaryPage';

export function EarRoundScreen({ navigation, route }: RootScreenProps<'EarRound'>) {
  const { t } = useTranslation();
  const app = useAppScope();
  const [roundStore] = useState(() => createEarRoundStore(app, route.params));
  const { round, submitAnswer, showNextQuestion, startNextRound } = useStore(roundStore);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const question = round.questions[round.questionIndex];
  const answeredCount = round.chosenAnswers.length;

  useStopDiagramOnBlur();
  usePreventRemove(answeredCount > 0 && !isRoundComplete(round), ({ data }) =>
    setExitAction(data.action),
  );

  return (
    <>
      {question ? (
        <QuestionPage
          // Each question starts scrolled to the top, which matters with large text.
          key={round.questionIndex}
          round={round}
          question={question}
          onAnswer={submitAnswer}
          onNext={showNextQuestion}
        />
      ) : (
        <SummaryPage round={round} onStart={startNextRound} onDone={navigation.goBack} />
      )}
      <ConfirmSheet
        title={t('earTraining.leaveTitle')}
        message={t('earTraining.leaveMessage', {
          count: answeredCount,
          total: round.questions.length,
        })}
        confirmLabel={t('earTraining.leave')}
        isOpen={exitAction !== null}
        onConfirm={() => {
          if (exitAction) navigation.dispatch(exitAction);
        }}
        onClose={() => setExitAction(null)}
      />
    </>
  );
}
