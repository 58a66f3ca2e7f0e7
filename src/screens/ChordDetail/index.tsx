import { getVoicing } from '@fretside/core';
import Guitar from 'lucide-react-native/icons/guitar';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTutorSpelling } from '@/hooks/useResolvedDiagram';
import type { RootScreenProps } from '@/navigation/routes';

import { ChordShapes } from './ChordShapes';

export function ChordDetailScreen({ route, navigation }: RootScreenProps<'ChordDetail'>) {
  const { t } = useTranslation();
  const tutorSpelling = useTutorSpelling();
  const { voicingId, preferFlats = tutorSpelling.preferFlats } = route.params;
  const voicing = getVoicing(voicingId);

  if (voicing)
    return <ChordShapes key={voicingId} initialVoicing={voicing} preferFlats={preferFlats} />;
  return (
    <Screen title={t('chords.detailTitle')}>
      <EmptyState
        icon={Guitar}
        title={t('chords.missingTitle')}
        message={t('chords.missingMessage')}
        action={{ label: t('chords.browse'), onPress: () => navigation.replace('Chords') }}
      />
    </Screen>
  );
}
