import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/themes/tokens';

import { Gauge, GAUGE_ASPECT_RATIO } from './Gauge';
import { Headstock } from './Headstock';
import { Readout } from './Readout';
import { TargetBar } from './TargetBar';

/** The panel's height and its parts' sizes on a 390x844 phone. Other phones scale them. */
const REFERENCE = { height: 700, gaugeWidth: 360, noteSize: 112 };
const MIN_SCALE = 0.56;
/** How far the note reaches up into the gauge's arc, as a fraction of the gauge's width. */
const NOTE_OVERLAP = 0.13;
const MIN_HEADSTOCK_HEIGHT = 184;
const MAX_HEADSTOCK_HEIGHT = 360;
const TARGET_BAR_HEIGHT = 64;
/** The instruction and the offset below the note, at the default text size. */
const READOUT_TEXT_HEIGHT = 55;

export function TunerPanel() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const height = measuredHeight ?? window.height - insets.top - sizes.header - sizes.touchTarget;

  const scale = Math.max(MIN_SCALE, height / REFERENCE.height);
  const gaugeWidth = Math.min(window.width - 2 * spacing.gutter, REFERENCE.gaugeWidth * scale);
  const noteSize = Math.round(REFERENCE.noteSize * Math.min(scale, 1.2));
  const upperHeight =
    gaugeWidth * (GAUGE_ASPECT_RATIO - NOTE_OVERLAP) +
    noteSize +
    READOUT_TEXT_HEIGHT +
    TARGET_BAR_HEIGHT;
  const headstockHeight = Math.max(
    // Only the neck may extend under the system's navigation bar.
    MIN_HEADSTOCK_HEIGHT + insets.bottom,
    Math.min(MAX_HEADSTOCK_HEIGHT, 0.86 * (height - upperHeight)),
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <View style={styles.upper}>
        <View>
          <View style={[styles.gauge, { marginBottom: -NOTE_OVERLAP * gaugeWidth }]}>
            <Gauge width={gaugeWidth} />
          </View>
          <Readout noteSize={noteSize} />
        </View>
        <View style={styles.targetBar}>
          <TargetBar />
        </View>
      </View>
      <Headstock height={headstockHeight} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  upper: { flexGrow: 1, justifyContent: 'space-evenly' },
  gauge: { alignSelf: 'center' },
  targetBar: {
    minHeight: TARGET_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
