import type { DiagramSpec } from '@fretside/core';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DiagramCard } from '@/components/DiagramCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageSize } from '@/hooks/usePageSize';
import { sizes, spacing } from '@/themes/tokens';

const CARD_GAP = 10;
/** How much narrower a card is when the next one shows beside it. */
const NEXT_CARD_INSET = 36;

interface CardPagerProps {
  specs: DiagramSpec[];
  /** Renders the controls that share a row with "1 of 2", for the card in view. */
  renderActions: (spec: DiagramSpec | undefined) => ReactNode;
}

export function CardPager({ specs, renderActions }: CardPagerProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const hasSeveralCards = specs.length > 1;
  const fullWidth = usePageSize().width - 2 * spacing.gutter;
  const cardWidth = hasSeveralCards ? fullWidth - NEXT_CARD_INSET : fullWidth;
  const cardInterval = cardWidth + CARD_GAP;
  const position = { position: cardIndex + 1, total: specs.length };

  function trackOffset(offset: number): void {
    setCardIndex(Math.min(specs.length - 1, Math.max(0, Math.round(offset / cardInterval))));
  }

  function showNextCard(): void {
    scrollViewRef.current?.scrollTo({ x: ((cardIndex + 1) % specs.length) * cardInterval });
  }

  return (
    <View>
      {specs.length > 0 && (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={hasSeveralCards}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          snapToInterval={cardInterval}
          decelerationRate="fast"
          disableIntervalMomentum
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.cards}
        >
          {specs.map((spec, index) => (
            <DiagramCard key={index} spec={spec} width={cardWidth} />
          ))}
        </ScrollView>
      )}
      <View style={styles.footer}>
        {renderActions(specs[cardIndex])}
        {hasSeveralCards && (
          <Touchable
            label={t('chat.nextCard', position)}
            onPress={showNextCard}
            style={styles.position}
          >
            <Text variant="callout" color="secondaryText" isTabular maxFontSizeMultiplier={1.4}>
              {t('chat.cardPosition', position)}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // Aligns the first icon, not its touch target, with the gutter.
    paddingLeft: spacing.tiny,
    paddingRight: spacing.gutter,
  },
  position: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: 'auto',
  },
});
