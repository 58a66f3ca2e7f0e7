import { DIFFICULTIES, type Difficulty, formatAccidentals, type Progression } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** The no-break space keeps a wrapped line from starting with the dot. */
const CHORD_SEPARATOR = '\u00a0· ';
/** The longest word of a title still fits half the width of a phone. */
const MAX_FONT_SCALE = 1.5;

interface ProgressionTileProps {
  progression: Progression;
  coverSize: number;
  /** Puts the texts beside the cover, and adds the teaching focus. */
  isWide?: boolean;
}

function DifficultyBars({ difficulty }: { difficulty: Difficulty }) {
  const { colors } = useTheme();
  const filledCount = DIFFICULTIES.indexOf(difficulty) + 1;
  return (
    <View style={styles.bars}>
      {DIFFICULTIES.map((level, index) => (
        <View
          key={level}
          style={[
            styles.bar,
            { height: 5 + 3 * index },
            { backgroundColor: index < filledCount ? colors.text : colors.strongBorder },
          ]}
        />
      ))}
    </View>
  );
}

export function ProgressionTile({ progression, coverSize, isWide }: ProgressionTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, bars, difficulty, bpmDefault, teachingFocus } = progression;
  const chordNames = [...new Set(bars.map(({ chord }) => formatAccidentals(chord)))];
  const difficultyText = t(`diagrams.difficulties.${difficulty}`);

  return (
    <Touchable
      label={title}
      accessibilityHint={[difficultyText, ...chordNames].join(', ')}
      onPress={() => navigation.navigate('PlayAlong', { progressionId: id })}
      style={isWide ? styles.wideTile : [styles.tile, { width: coverSize }]}
    >
      <Cover progressionId={id} size={coverSize} radius={radii.card} />
      <View style={[styles.texts, isWide && styles.wideTexts]}>
        <Text variant={isWide ? 'title' : 'label'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {chordNames.join(CHORD_SEPARATOR)}
        </Text>
        <View style={styles.details}>
          <DifficultyBars difficulty={difficulty} />
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.detailsText}
          >
            {t('progressions.details', { difficulty: difficultyText, bpm: bpmDefault })}
          </Text>
        </View>
        {isWide && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.focus}>
            {teachingFocus}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.small },
  wideTile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { gap: 1 },
  wideTexts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailsText: { flexShrink: 1 },
  focus: { marginTop: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1 },
});
