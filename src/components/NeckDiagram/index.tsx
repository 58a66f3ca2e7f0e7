import { View } from 'react-native';

import { getPositionKey } from '@/lib/diagrams/neckGeometry';

import { AnimatedMarker } from './AnimatedMarker';
import { NeckPicture } from './NeckPicture';
import { SoundingBarre } from './SoundingBarre';
import { TouchTargets } from './TouchTargets';
import type { NeckDiagramProps } from './types';
import { useNeckGeometry } from './useNeckGeometry';

const EMPTY_LIST = [] as const;

/** Draws markers on a horizontal neck. It knows nothing of chords, scales or quizzes. */
export function NeckDiagram({
  markers,
  barres = EMPTY_LIST,
  mutedStringIndexes = EMPTY_LIST,
  soundingMarkers = EMPTY_LIST,
  isAnimated = false,
  description,
  onPressPosition,
  ...frameProps
}: NeckDiagramProps) {
  const geometry = useNeckGeometry(frameProps);
  const isDescribed = description !== undefined;
  // A strum reaches the highest string of a barre last.
  const soundingBarres = barres.filter(({ toStringIndex }) =>
    soundingMarkers.some(({ stringIndex }) => stringIndex === toStringIndex),
  );

  return (
    <View style={{ width: geometry.width, height: geometry.height }}>
      <View accessible={isDescribed} role="img" aria-label={description} aria-hidden={!isDescribed}>
        <NeckPicture
          geometry={geometry}
          markers={markers}
          barres={barres}
          mutedStringIndexes={mutedStringIndexes}
          isAnimated={isAnimated}
        />
      </View>
      {soundingBarres.map((barre) => (
        <SoundingBarre key={barre.finger} geometry={geometry} barre={barre} />
      ))}
      {soundingMarkers
        .filter(({ fret }) => geometry.isFretVisible(fret))
        .map((marker) => (
          <AnimatedMarker
            key={getPositionKey(marker)}
            geometry={geometry}
            marker={marker}
            isSounding
          />
        ))}
      {onPressPosition && <TouchTargets geometry={geometry} onPressPosition={onPressPosition} />}
    </View>
  );
}
