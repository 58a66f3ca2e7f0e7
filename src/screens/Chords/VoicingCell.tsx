import { resolveVoicing, type Voicing } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/components/DiagramActions/PlayButton';
import { DiagramView } from '@/components/DiagramView';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeDiagram, getDiagramCaption } from '@/locales/diagramText';
import { sizes, spacing } from '@/themes/tokens';

export const CELL_MARGIN = spacing.medium / 2;
const CARD_PADDING = 10;
const NECK_HEIGHT = 132;
const MAX_SECTION_NAME_LENGTH = 6;

interface VoicingCellProps {
  voicing: Voicing;
  preferFlats: boolean;
  /** Margins included. */
  width: number;
}

function allowBreakBeforeBracket(name: string): string {
  return name.replace('(', '\u200B(');
}

export const VoicingCell = memo(function VoicingCell({
  voicing,
  preferFlats,
  width,
}: VoicingCellProps) {
  const navigation = useNavigation();
  const diagram = useMemo(() => resolveVoicing(voicing, { preferFlats }), [voicing, preferFlats]);

  return (
    <View style={styles.cell}>
      <Touchable
        label={describeDiagram(diagram)}
        onPress={() => navigation.navigate('ChordDetail', { voicingId: voicing.id, preferFlats })}
      >
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text
              variant={diagram.name.length <= MAX_SECTION_NAME_LENGTH ? 'section' : 'label'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
            >
              {allowBreakBeforeBracket(diagram.name)}
            </Text>
          </View>
          <DiagramView
            diagram={diagram}
            width={width - 2 * (CELL_MARGIN + CARD_PADDING + 1)}
            height={NECK_HEIGHT}
            isDecorative
          />
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {getDiagramCaption(diagram)}
          </Text>
        </Card>
      </Touchable>
      <View style={styles.playButton}>
        <PlayButton diagram={diagram} variant="fill" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: CELL_MARGIN },
  card: { gap: spacing.tiny, padding: CARD_PADDING, paddingTop: spacing.small },
  header: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.tiny,
    paddingRight: sizes.touchTarget,
  },
  caption: { paddingLeft: spacing.tiny },
  playButton: {
    position: 'absolute',
    top: CELL_MARGIN + spacing.small,
    right: CELL_MARGIN + spacing.small,
  },
});
