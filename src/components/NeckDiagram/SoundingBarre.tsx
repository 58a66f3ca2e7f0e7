import type { Barre } from '@fretside/core';
import { StyleSheet, View } from 'react-native';

import type { NeckGeometry } from '@/lib/diagrams/neckGeometry';
import { accentColors } from '@/themes/tokens';

/** Covers a barre in gold, between the sounding markers at its ends. */
export function SoundingBarre({ geometry, barre }: { geometry: NeckGeometry; barre: Barre }) {
  // One point wider than the barre, to cover its antialiased edge.
  const width = geometry.barreWidth + 1;
  const left = geometry.getFretX(barre.fret) - width / 2;
  const top = geometry.getStringY(barre.toStringIndex);
  const height = geometry.getStringY(barre.fromStringIndex) - top;
  return <View testID="sounding-barre" style={[styles.barre, { left, top, width, height }]} />;
}

const styles = StyleSheet.create({
  barre: { position: 'absolute', pointerEvents: 'none', backgroundColor: accentColors.sounding },
});
