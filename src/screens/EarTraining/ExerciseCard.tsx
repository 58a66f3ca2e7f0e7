import type { LucideIcon } from 'lucide-react-native';
import Guitar from 'lucide-react-native/icons/guitar';
import Layers from 'lucide-react-native/icons/layers';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ExerciseType } from '@/lib/earTraining/answers';
import { type EarHistory, getBestScore, getRecommendedLevel } from '@/lib/earTraining/history';
import { type Exercise, LEVELS } from '@/lib/earTraining/levels';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { LevelButton } from './LevelButton';

const ICONS: Record<ExerciseType, LucideIcon> = {
  interval: Music,
  chord_quality: Layers,
  note_on_string: Guitar,
};

interface ExerciseCardProps {
  type: ExerciseType;
  history: EarHistory;
  onStart: (exercise: Exercise) => void;
}

export function ExerciseCard({ type, history, onStart }: ExerciseCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = ICONS[type];
  const recommendedLevel = getRecommendedLevel(history, type);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.icon, { backgroundColor: colors.earTrainingFill }]}>
          <Icon size={22} color={colors.earTrainingText} />
        </View>
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {t(`earTraining.exercises.${type}.name`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`earTraining.exercises.${type}.description`)}
          </Text>
        </View>
      </View>
      <View style={styles.levels}>
        {LEVELS.map((level) => (
          <LevelButton
            key={level}
            exercise={{ type, level }}
            bestScore={getBestScore(history, { type, level })}
            isRecommended={level === recommendedLevel}
            onPress={() => onStart({ type, level })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, borderRadius: radii.tile },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
