import type { ResolvedChord } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DiagramView } from '@/components/DiagramView';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDiagramCaption } from '@/locales/diagramText';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const NECK_WIDTH = 118;
const NECK_HEIGHT = 84;
const BORDER_WIDTH = 2;
const ITEM_WIDTH = NECK_WIDTH + 2 * (spacing.small + BORDER_WIDTH) + spacing.small;

interface ShapeStripProps {
  shapes: readonly ResolvedChord[];
  initialIndex: number;
  selectedId: string;
  onSelect: (voicingId: string) => void;
}

export function ShapeStrip({ shapes, initialIndex, selectedId, onSelect }: ShapeStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <FlatList
      horizontal
      data={shapes}
      extraData={selectedId}
      keyExtractor={({ voicing }) => voicing.id}
      initialNumToRender={4}
      initialScrollIndex={Math.max(0, initialIndex - 1)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item: shape, index }) => {
        const isSelected = shape.voicing.id === selectedId;
        const caption = getDiagramCaption(shape);
        return (
          <Touchable
            label={t('chords.shapeLabel', { number: index + 1, caption })}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(shape.voicing.id);
            }}
            style={styles.item}
          >
            <Card style={[styles.card, isSelected && { borderColor: colors.text }]}>
              <DiagramView diagram={shape} width={NECK_WIDTH} height={NECK_HEIGHT} isDecorative />
              <Text
                variant="caption"
                color={isSelected ? 'text' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
                isCentered
              >
                {caption}
              </Text>
            </Card>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.gutter, paddingRight: spacing.small, paddingTop: spacing.tiny },
  item: { width: ITEM_WIDTH, paddingRight: spacing.small },
  card: { padding: spacing.small, borderWidth: BORDER_WIDTH },
});
