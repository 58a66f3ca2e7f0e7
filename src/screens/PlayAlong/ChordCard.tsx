import { StyleSheet, View } from 'react-native';

import { DiagramActions } from '@/components/DiagramActions';
import { DiagramView } from '@/components/DiagramView';
import { StrumDiagram } from '@/components/StrumDiagram';
import { Card } from '@/components/ui/Card';
import { useTransportState } from '@/hooks/useTransport';
import { isPlayAlongRunning } from '@/stores/playAlongStore';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { BeatCounter } from './BeatCounter';
import { ChordNames } from './ChordNames';
import { useNeckHeight, usePlayAlongLayout } from './layout';
import { useDisplayedChordIndex, usePlayAlong, usePlayAlongPosition } from './playAlongContext';

const ACTIONS_WIDTH = 2 * (sizes.touchTarget + spacing.small);

function CurrentChord() {
  const { cardContentWidth } = usePlayAlongLayout();
  const neckHeight = useNeckHeight();
  const chordIndex = useDisplayedChordIndex();
  const chord = usePlayAlong((state) => state.resolved).chords[chordIndex]!;
  return (
    <View>
      <View style={styles.header}>
        <ChordNames chordIndex={chordIndex} width={cardContentWidth - ACTIONS_WIDTH} />
        <DiagramActions diagram={chord} isLive />
      </View>
      <DiagramView diagram={chord} width={cardContentWidth} height={neckHeight} />
    </View>
  );
}

function StrumCursor() {
  const { cardContentWidth, strumHeight } = usePlayAlongLayout();
  const slots = usePlayAlong((state) => state.resolved.slots);
  const isRunning = useTransportState(isPlayAlongRunning);
  const slotIndex = usePlayAlongPosition((position) =>
    position.isCountIn ? null : position.slotIndex,
  );
  return (
    <StrumDiagram
      slots={slots}
      soundingSlotIndex={isRunning ? slotIndex : null}
      width={cardContentWidth}
      height={strumHeight}
    />
  );
}

/** Each part follows the position by itself, so that a beat does not redraw the neck. */
export function ChordCard() {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <BeatCounter />
      <CurrentChord />
      <View style={[styles.separator, { backgroundColor: colors.border }]} />
      <StrumCursor />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: spacing.medium, paddingBottom: spacing.small },
  separator: { height: 1, marginHorizontal: -spacing.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
