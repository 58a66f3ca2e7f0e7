import { useNavigation } from '@react-navigation/native';

import { useTutorDraftStore } from '@/stores/tutorDraftStore';

/** Returns a function that opens the Tutor tab with `question` in the composer, unsent. */
export function useAskTutor(): (question: string) => void {
  const navigation = useNavigation();
  const setQuestion = useTutorDraftStore((state) => state.setQuestion);
  return (question) => {
    setQuestion(question);
    navigation.navigate('Tabs', { screen: 'Tutor' }, { pop: true });
  };
}
