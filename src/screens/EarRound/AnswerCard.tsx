import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ear from 'lucide-react-native/icons/ear';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramView } from '@/components/DiagramView';
import { CARD_INSET, useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import { clamp } from '@/lib/clamp';
import type { ResolvedChoice } from '@/lib/earTraining/choiceDiagrams';
import { getAnswerDetail, getAnswerHint, getAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { ChoiceStatus } from './ChoiceButton';
import { useIsCompact } from './useIsCompact';

/** About what the rest of the page needs, without the safe areas. */
const RESERVED_HEIGHT = 510;
const COMPACT_RESERVED_HEIGHT = 430;
const MIN_NECK_HEIGHT = 118;
const MAX_NECK_HEIGHT = 300;
/** Keeps the verdict on one line. */
const MAX_FONT_SCALE = 1.5;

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
  const { height, fontScale } = usePageSize();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { contentWidth } = useToolDimensions();
  const preferFlats = usePreference('preferFlats');
  const headingKey = getHeadingKey(status, isAnsweredCorrectly);
  const { Icon, color } = HEADINGS[headingKey];

  const reservedHeight = fontScale * (isCompact ? COMPACT_RESERVED_HEIGHT : RESERVED_HEIGHT);
  const availableHeight = height - insets.top - insets.bottom - reservedHeight;
  const minNeckHeight = MIN_NECK_HEIGHT * clamp(fontScale, 1, MAX_FONT_SCALE);
  const Container = isCompact ? View : Card;

  return (
    <Container style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <View style={styles.verdict}>
            <Icon size={16} color={colors[color]} />
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.fill}
            >
              {t(`earTraining.${headingKey}`)}
            </Text>
          </View>
          <Text variant={isCompact ? 'section' : 'headline'} role="heading">
            {getAnswerName(choice, preferFlats)}
          </Text>
        </View>
        <DiagramActions diagram={diagram} />
      </View>
      <DiagramView
        diagram={diagram}
        width={contentWidth - (isCompact ? 0 : CARD_INSET)}
        height={clamp(availableHeight, minNeckHeight, MAX_NECK_HEIGHT)}
        isAnimated
      />
      <View
        style={[
          styles.hint,
          { backgroundColor: colors.earTrainingFill },
          isCompact && styles.compactHint,
        ]}
      >
        {!isCompact && <Ear size={22} color={colors.earTrainingText} />}
        <View style={styles.fill}>
          <Text variant="label" color="earTrainingText">
            {getAnswerDetail(choice, diagram, isDescending)}
          </Text>
          <Text variant={isCompact ? 'caption' : 'callout'}>
            {getAnswerHint(choice, isDescending)}
          </Text>
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.small, borderRadius: radii.tile },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  hint: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: 10,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  compactHint: { paddingVertical: 6 },
});
