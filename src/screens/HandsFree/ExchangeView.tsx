import type { ResolvedDiagram } from '@fretside/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramView } from '@/components/DiagramView';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import type { Exchange } from '@/lib/handsFree/types';
import { getDiagramCaption, getDiagramTitle } from '@/locales/diagramText';
import { useFullscreenDiagramStore } from '@/stores/fullscreenDiagramStore';
import { fontFamilies, sizes, spacing } from '@/themes/tokens';

import { useIsCompact } from './useIsCompact';

const MAX_DIAGRAM_WIDTH = 560;
const MAX_HEIGHT_PER_WIDTH = 0.9;
const MIN_DIAGRAM_HEIGHT = 176;
/** The height of everything that shares the first screenful with the diagram. */
const RESERVED_HEIGHTS = { regular: 450, compact: 345 };
const ANSWER_TEXT_HEIGHT = 90;

const MAX_TITLE_SIZES = { regular: 64, compact: 44 };
const MIN_TITLE_SIZE = 24;
/** Keeps the question and the caption smaller than the title. */
const MAX_CAPTION_SCALE = 1.4;
/** Of Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;
const ACTIONS_WIDTH = 2 * (sizes.touchTarget + spacing.small);

interface LargeCardProps {
  card: ResolvedDiagram;
  caption: string;
  hasTextBelow: boolean;
}

function LargeCard({ card, caption, hasTextBelow }: LargeCardProps) {
  const window = usePageSize();
  const insets = useSafeAreaInsets();
  const density = useIsCompact() ? 'compact' : 'regular';
  const closeFullscreen = useFullscreenDiagramStore((state) => state.closeFullscreen);

  // An answer without a card must not stay hidden behind the previous one in fullscreen.
  useEffect(() => closeFullscreen, [closeFullscreen]);
  const width = Math.min(window.width - 2 * spacing.gutter, MAX_DIAGRAM_WIDTH);
  const reservedHeight = RESERVED_HEIGHTS[density] + (hasTextBelow ? ANSWER_TEXT_HEIGHT : 0);
  const availableHeight = window.height - insets.top - insets.bottom - reservedHeight;
  const height = Math.max(
    MIN_DIAGRAM_HEIGHT,
    Math.min(availableHeight, width * MAX_HEIGHT_PER_WIDTH),
  );

  const title = getDiagramTitle(card);
  const fittingSize = (width - ACTIONS_WIDTH) / (title.length * CHARACTER_WIDTH);
  const fontSize = Math.max(MIN_TITLE_SIZE, Math.min(fittingSize, MAX_TITLE_SIZES[density]));

  return (
    <View testID="hands-free-card" style={[styles.card, { width }]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          allowFontScaling={false}
          style={[styles.title, { fontSize, lineHeight: 1.15 * fontSize }]}
        >
          {title}
        </Text>
        <DiagramActions diagram={card} isLive />
      </View>
      <Text color="secondaryText" maxFontSizeMultiplier={MAX_CAPTION_SCALE} style={styles.caption}>
        {caption}
      </Text>
      <DiagramView diagram={card} width={width} height={height} isAnimated />
    </View>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  cardIndex: number;
  /** An answer that was heard leaves its text's space to the card. */
  isSpoken: boolean;
}

/** The last question and one card of its answer. */
export function ExchangeView({ exchange, cardIndex, isSpoken }: ExchangeViewProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { question, answerText, cards } = exchange;
  const card = cards[cardIndex];

  function getCaption(diagram: ResolvedDiagram): string {
    const caption = getDiagramCaption(diagram);
    if (cards.length === 1) return caption;
    const position = { position: cardIndex + 1, total: cards.length };
    return t('handsFree.captionWithPosition', { caption, ...position });
  }

  return (
    <View style={styles.exchange}>
      <Text
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        numberOfLines={isCompact && card ? 1 : 2}
      >
        {t('handsFree.question', { text: question })}
      </Text>
      {card && <LargeCard card={card} caption={getCaption(card)} hasTextBelow={!isSpoken} />}
      {card && !isSpoken && <Text>{answerText}</Text>}
      {!card && <Text variant={isCompact ? 'section' : 'headline'}>{answerText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.small },
  card: { alignSelf: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1, fontFamily: fontFamilies.bold, letterSpacing: -0.8 },
  caption: { marginBottom: spacing.small },
});
