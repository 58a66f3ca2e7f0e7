import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/lib/earTraining/levels';

type RoundScreenProps = ComponentProps<typeof Screen> & { exercise: Exercise };

/** A screen whose header names the exercise and its level. */
export function RoundScreen({ exercise: { type, level }, ...screenProps }: RoundScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header="close"
      title={t(`earTraining.exercises.${type}.name`)}
      actions={
        <Text variant="label" color="earTrainingText" maxFontSizeMultiplier={1.2}>
          {t('earTraining.level', { level })}
        </Text>
      }
      {...screenProps}
    />
  );
}
