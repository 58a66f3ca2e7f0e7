import type { MarkerLabelMode, ResolvedDiagram } from '@fretside/core';
import { StyleSheet, View } from 'react-native';

import { DiagramActions } from '@/components/DiagramActions';
import { Text } from '@/components/ui/Text';
import { getDiagramCaption, getDiagramTitle } from '@/locales/diagramText';
import { sizes, spacing } from '@/themes/tokens';

interface DiagramHeadingProps {
  /** Null leaves out the buttons. */
  diagram: ResolvedDiagram | null;
  /** Both default to the diagram's own. */
  title?: string;
  caption?: string;
  labelMode?: MarkerLabelMode;
  /** Shrinks long text instead of wrapping it, so that the controls below do not move between taps. */
  hasFixedHeight?: boolean;
}

export function DiagramHeading({
  diagram,
  title,
  caption,
  labelMode,
  hasFixedHeight,
}: DiagramHeadingProps) {
  const fitProps = hasFixedHeight ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="headline" role="heading" {...fitProps}>
          {title ?? (diagram && getDiagramTitle(diagram))}
        </Text>
        <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.5} {...fitProps}>
          {caption ?? (diagram && getDiagramCaption(diagram))}
        </Text>
      </View>
      {diagram && <DiagramActions diagram={diagram} labelMode={labelMode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  texts: { flex: 1 },
});
