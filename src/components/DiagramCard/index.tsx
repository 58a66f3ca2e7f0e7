import type { DiagramSpec } from '@fretside/core';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramView } from '@/components/DiagramView';
import { CARD_INSET } from '@/components/ToolScreen/useToolDimensions';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import { useResolvedDiagram } from '@/hooks/useResolvedDiagram';
import { clamp } from '@/lib/clamp';
import { getDiagramCaption, getDiagramSummary, getDiagramTitle } from '@/locales/diagramText';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { ToolLink } from './ToolLink';

const MAX_DEFAULT_WIDTH = 420;
const HEIGHT_PER_WIDTH = 0.66;
const MIN_DIAGRAM_HEIGHT = 176;
const MAX_DIAGRAM_HEIGHT = 210;
const MAX_HEADLINE_LENGTH = 9;
const MAX_SECTION_LENGTH = 16;

interface DiagramCardProps {
  /** Keep its identity between renders: the card is memoized on it. */
  spec: DiagramSpec;
  /** By default the card fills the page inside its gutters. */
  width?: number;
}

function getTitleVariant({ length }: string) {
  if (length <= MAX_HEADLINE_LENGTH) return 'headline';
  return length <= MAX_SECTION_LENGTH ? 'section' : 'title';
}

/** A tutor's diagram. Cards of one width draw every type at the same size. */
export const DiagramCard = memo(function DiagramCard({ spec, width }: DiagramCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const page = usePageSize();
  const diagram = useResolvedDiagram(spec);
  const cardWidth = width ?? Math.min(page.width - 2 * spacing.gutter, MAX_DEFAULT_WIDTH);

  if (!diagram) {
    return (
      <Card style={[styles.unavailable, { width: cardWidth }]}>
        <ImageOff size={24} color={colors.secondaryText} />
        <Text variant="callout" color="secondaryText">
          {t('diagrams.unavailable')}
        </Text>
      </Card>
    );
  }

  const title = getDiagramTitle(diagram);
  const diagramWidth = cardWidth - CARD_INSET;
  const diagramHeight = clamp(
    diagramWidth * HEIGHT_PER_WIDTH,
    MIN_DIAGRAM_HEIGHT,
    MAX_DIAGRAM_HEIGHT,
  );

  return (
    <Card testID="diagram-card" style={[styles.card, { width: cardWidth }]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant={getTitleVariant(title)} role="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="callout"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            adjustsFontSizeToFit
          >
            {getDiagramCaption(diagram)}
          </Text>
        </View>
        <DiagramActions diagram={diagram} />
      </View>
      <DiagramView diagram={diagram} width={diagramWidth} height={diagramHeight} />
      <View style={styles.footer}>
        <Text
          variant="callout"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.texts}
        >
          {getDiagramSummary(diagram)}
        </Text>
        <ToolLink spec={spec} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.medium, paddingBottom: 0 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: spacing.small,
  },
  texts: { flex: 1 },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  unavailable: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
});
