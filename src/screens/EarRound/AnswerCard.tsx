import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramView } from '@/components/DiagramView';
import { useToolDimensions } from '@/components/ToolScreen/layout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ResolvedChoice } from '@/lib/earTraining/choiceDiagrams';
import { getAnswerDetail, getAnswerHint, getAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { ChoiceStatus } from './ChoiceButton';

const CARD_INSET = 2 * (spacing.card + 1);
/** About what the rest of the page needs. */
const RESERVED_HEIGHT = 590;
const MIN_NECK_HEIGHT = 120;
const MAX_NECK_HEIGHT = 260;

const HEADINGS = {
  correct: { Icon: CircleCheck, color: 'successText' },
  wrong: { Icon: CircleX, color: 'dangerText' },
  yourAnswer: { Icon: Volume2, color: 'earTrainingText' },
  otherAnswer: { Icon: Volume2, color: 'earTrainingText' },
} as const;

interface AnswerCardProps extends ResolvedChoice {
  status: ChoiceStatus;
  isAnsweredCorrectly: boolean;
  isDescending: boolean;
}

function getHeadingKey(status: ChoiceStatus, isAnsweredCorrectly: boolean): keyof typeof HEADINGS {
  if (status === 'right') return isAnsweredCorrectly ? 'correct' : 'wrong';
  return status === 'wrong' ? 'yourAnswer' : 'otherAnswer';
}

/** One choice on the neck, with a hint on its sound. */
export function AnswerCard(props: AnswerCardProps) {
  const { choice, diagram, status, isAnsweredCorrectly, isDescending } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { contentWidth } = useToolDimensions();
  const preferFlats = usePreference('preferFlats');
  const headingKey = getHeadingKey(status, isAnsweredCorrectly);
  const { Icon, color } = HEADINGS[headingKey];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.verdict}>
            <Icon size={16} color={colors[color]} />
            <Text variant="label" color={color} style={styles.titles}>
              {t(`earTraining.${headingKey}`)}
            </Text>
          </View>
          <Text variant="headline" role="heading">
            {getAnswerName(choice, preferFlats)}
          </Text>
        </View>
        <DiagramActions diagram={diagram} />
      </View>
      <DiagramView
        diagram={diagram}
        width={contentWidth - CARD_INSET}
        height={Math.min(Math.max(height - RESERVED_HEIGHT, MIN_NECK_HEIGHT), MAX_NECK_HEIGHT)}
      />
      <View>
        <Text variant="label">{getAnswerDetail(choice, diagram)}</Text>
        <Text variant="callout" color="secondaryText">
          {getAnswerHint(choice, isDescending)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.small,
    borderRadius: radii.tile,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  titles: { flex: 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
