import { type ResolvedNoteMap, STANDARD_TUNING } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedGroup } from '@/components/ToolScreen/layout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { describePosition } from '@/locales/diagramText';
import { spacing } from '@/themes/tokens';

function listLowestPositions({ markers }: ResolvedNoteMap, noteName: string) {
  return STANDARD_TUNING.flatMap(
    (_, stringIndex) =>
      markers.find(
        (marker) => marker.stringIndex === stringIndex && marker.noteName === noteName,
      ) ?? [],
  );
}

/** One row per note, with its lowest fret on each string. */
export function FretTable({ diagram }: { diagram: ResolvedNoteMap }) {
  const { t } = useTranslation();

  return (
    <CaptionedGroup caption={t('noteMap.frets')}>
      <Card style={styles.table}>
        <View aria-hidden style={styles.row}>
          {['', ...t('diagrams.stringLetters', { returnObjects: true })].map((letter) => (
            <Text
              key={letter}
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.4}
              style={styles.cell}
            >
              {letter}
            </Text>
          ))}
        </View>
        {diagram.noteNames.map((noteName) => {
          const positions = listLowestPositions(diagram, noteName);
          const label = [noteName, ...positions.map(describePosition)].join('. ');
          return (
            <View key={noteName} accessible aria-label={label} style={styles.row}>
              <Text
                variant="title"
                color="toneText"
                maxFontSizeMultiplier={1.4}
                style={styles.cell}
              >
                {noteName}
              </Text>
              {positions.map(({ stringIndex, fret }) => (
                <Text
                  key={stringIndex}
                  variant="bodyStrong"
                  isTabular
                  maxFontSizeMultiplier={1.4}
                  style={styles.cell}
                >
                  {fret}
                </Text>
              ))}
            </View>
          );
        })}
      </Card>
    </CaptionedGroup>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.tiny, paddingHorizontal: spacing.tiny, paddingVertical: 10 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, textAlign: 'center' },
});
