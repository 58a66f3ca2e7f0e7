import type { ResolvedDiagram } from '@fretside/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getDiagramCaption, getDiagramTitle } from '@/locales/diagramText';
import { spacing } from '@/themes/tokens';

/** What one line takes per character of title and caption, including its share of the controls. */
const WINDOW_WIDTH_PER_CHARACTER = 26;

/** The title with its caption beside it, or below it where one line is too short for both. */
export function FullscreenTitle({ diagram }: { diagram: ResolvedDiagram }) {
  const { width, fontScale } = useWindowDimensions();
  const title = getDiagramTitle(diagram);
  const caption = getDiagramCaption(diagram);
  const isStacked =
    (title.length + caption.length) * WINDOW_WIDTH_PER_CHARACTER * fontScale > width;

  return (
    <View style={[styles.texts, !isStacked && styles.row]}>
      <Text
        variant={isStacked ? 'section' : 'headline'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        color="secondaryText"
        style={styles.caption}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  caption: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.medium },
});
