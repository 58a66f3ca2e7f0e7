import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import type { EarSession } from '@/lib/earTraining/history';
import { formatRecentTime } from '@/lib/formatRecentTime';
import { getExerciseTitle } from '@/locales/earTrainingText';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function RecentRounds({ sessions }: { sessions: readonly EarSession[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <ListSection title={t('earTraining.recentRounds')}>
      {sessions.slice(0, rowCount).map((session) => {
        const score = { correct: session.correct, total: session.total };
        return (
          <ListRow
            key={session.id}
            title={getExerciseTitle(session)}
            subtitle={formatRecentTime(Date.parse(session.startedAt), t('earTraining.yesterday'))}
            trailing={
              <Text variant="bodyStrong" isTabular aria-label={t('earTraining.spokenScore', score)}>
                {t('earTraining.score', score)}
              </Text>
            }
          />
        );
      })}
      {sessions.length > rowCount && (
        <Button
          variant="plain"
          isCompact
          icon={ChevronDown}
          label={t('earTraining.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListSection>
  );
}
