import { listProgressions, type Progression } from '@fretside/core';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Cover } from '@/components/Cover';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { usePlayAlongLayout } from './layout';
import { usePlayAlong } from './playAlongContext';

const COVER_RADIUS = 11;
const RING_WIDTH = 2;
/** The ring and the gap between it and the cover. */
const RING_INSET = 2 * RING_WIDTH;

const Thumbnail = memo(function Thumbnail({
  progression,
  size,
}: {
  progression: Progression;
  size: number;
}) {
  const { colors } = useTheme();
  const isSelected = usePlayAlong((state) => state.progression === progression);
  const selectProgression = usePlayAlong((state) => state.selectProgression);
  return (
    <Touchable
      label={progression.title}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic('selection');
        if (!isSelected) selectProgression(progression.id);
      }}
      style={[styles.thumbnail, { borderColor: isSelected ? colors.text : colors.page }]}
    >
      <Cover progressionId={progression.id} size={size} radius={COVER_RADIUS} />
    </Touchable>
  );
});

/** Opens with the chosen progression in the middle, and then stays where the user leaves it. */
export function ProgressionStrip() {
  const { thumbnailSize, windowWidth } = usePlayAlongLayout();
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = usePlayAlong((state) => listProgressions().indexOf(state.progression));

  function centerSelection(contentWidth: number): void {
    const centerX = spacing.medium + (selectedIndex + 0.5) * (thumbnailSize + 2 * RING_INSET);
    const x = Math.max(0, Math.min(centerX - windowWidth / 2, contentWidth - windowWidth));
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centerSelection}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {listProgressions().map((progression) => (
        <Thumbnail key={progression.id} progression={progression} size={thumbnailSize} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.medium },
  thumbnail: {
    padding: RING_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: COVER_RADIUS + RING_INSET,
  },
});
