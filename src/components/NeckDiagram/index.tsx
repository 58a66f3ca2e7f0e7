import { type ComponentProps, memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Fretboard } from './Fretboard';
import { Markers } from './Markers';
import { SoundingMarker } from './SoundingMarker';
import { TouchTargets } from './TouchTargets';
import type { NeckDiagramProps } from './types';
import { useNeckGeometry } from './useNeckGeometry';

const EMPTY_LIST = [] as const;

const NeckSvg = memo(function NeckSvg(props: ComponentProps<typeof Markers>) {
  const { geometry } = props;
  return (
    <Svg width={geometry.width} height={geometry.height}>
      <Fretboard geometry={geometry} />
      <Markers {...props} />
    </Svg>
  );
});

/** Draws markers on a horizontal neck. It knows nothing of chords, scales or quizzes. */
export function NeckDiagram({
  markers,
  barres = EMPTY_LIST,
  mutedStringIndexes = EMPTY_LIST,
  soundingMarkers = EMPTY_LIST,
  description,
  onPressPosition,
  ...frameProps
}: NeckDiagramProps) {
  const geometry = useNeckGeometry(frameProps);
  const isDescribed = description !== undefined;

  return (
    <View style={{ width: geometry.width, height: geometry.height }}>
      <View accessible={isDescribed} role="img" aria-label={description} aria-hidden={!isDescribed}>
        <NeckSvg
          geometry={geometry}
          markers={markers}
          barres={barres}
          mutedStringIndexes={mutedStringIndexes}
        />
      </View>
      {soundingMarkers
        .filter(({ fret }) => geometry.isFretVisible(fret))
        .map((marker) => (
          <SoundingMarker
            key={`${marker.stringIndex}.${marker.fret}`}
            geometry={geometry}
            marker={marker}
          />
        ))}
      {onPressPosition && <TouchTargets geometry={geometry} onPressPosition={onPressPosition} />}
    </View>
  );
}
