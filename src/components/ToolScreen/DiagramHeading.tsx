import type { MarkerLabelMode, ResolvedDiagram } from '@fretside/core';
import { StyleSheet, View } from 'react-native';

import { DiagramActions } from '@/components/DiagramActions';
import { Text } from '@/components/ui/Text';
import { getDiagramCaption, getDiagramTitle } from '@/locales/diagramText';
import { spacing } from '@/themes/tokens';

interface DiagramHeadingProps {
  /** Null leaves out the buttons. */
  diagram: ResolvedDiagram | null;
  /** Both default to the diagram's own. */
  title?: string;
  caption?: string;
  labelMode?: MarkerLabelMode;
}

export function DiagramHeading({ diagram, title, caption, labelMode }: DiagramHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="headline" role="heading">
          {title ?? (diagram && getDiagramTitle(diagram))}
        </Text>
        <Text variant="callout" color="secondaryText">
          {caption ?? (diagram && getDiagramCaption(diagram))}
        </Text>
      </View>
      {diagram && <DiagramActions diagram={diagram} labelMode={labelMode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  texts: { flex: 1 },
});
