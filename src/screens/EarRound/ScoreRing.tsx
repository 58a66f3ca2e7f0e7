import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getPolarPoint } from '@/lib/diagrams/svgPaths';
import { QUESTION_COUNT } from '@/lib/earTraining/questions';
import { accentColors } from '@/themes/tokens';

const MISSED_OPACITY = 0.18;
const SIZE = 156;
const STROKE_WIDTH = 13;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
/** The part of a turn that each end of a segment leaves for its round cap and the gap. */
const SEGMENT_INSET_TURNS = 0.019;

function createSegmentPath(segmentIndex: number): string {
  const start = getPolarPoint(RADIUS, segmentIndex / QUESTION_COUNT + SEGMENT_INSET_TURNS);
  const end = getPolarPoint(RADIUS, (segmentIndex + 1) / QUESTION_COUNT - SEGMENT_INSET_TURNS);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function ScoreRing({ correctCount }: { correctCount: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('earTraining.spokenScore', { correct: correctCount, total: QUESTION_COUNT })}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {Array.from({ length: QUESTION_COUNT }, (_, segmentIndex) => (
          <Path
            key={segmentIndex}
            d={createSegmentPath(segmentIndex)}
            fill="none"
            stroke={accentColors.earTraining}
            strokeOpacity={segmentIndex < correctCount ? 1 : MISSED_OPACITY}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="pageTitle" isTabular style={styles.score}>
          {correctCount}
        </Text>
        <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('earTraining.outOf', { total: QUESTION_COUNT })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  score: { fontSize: 56, lineHeight: 62 },
});
