import { getNotePitchClass, type KeyMode, type ResolvedCircle } from '@fretside/core';

export interface CircleSector {
  /** Clockwise from the top, 0-11. */
  keyIndex: number;
  root: string;
  mode: KeyMode;
  tonicName: string;
  isSelected: boolean;
  /** The diatonic chord of the selected key that this sector stands for, or null. */
  chordIndex: number | null;
}

/** Returns the 12 major and 12 minor keys. The diminished chord has no sector. */
export function listCircleSectors(circle: ResolvedCircle): CircleSector[] {
  return circle.keys.flatMap((key, keyIndex) =>
    (['major', 'minor'] as const).map((mode) => {
      const root = mode === 'major' ? key.majorRoot : key.minorRoot;
      const pitchClass = getNotePitchClass(root);
      const chordIndex = circle.chords.findIndex(
        ({ quality, voicing }) => quality === mode && voicing.root === pitchClass,
      );
      const ownName = mode === 'major' ? key.majorName : key.minorName;
      return {
        keyIndex,
        root,
        mode,
        // Within the key, its spelling wins: F♯ major has C♯, not D♭.
        tonicName: circle.chords[chordIndex]?.rootName ?? ownName,
        isSelected: keyIndex === circle.selectedIndex && mode === circle.mode,
        chordIndex: chordIndex < 0 ? null : chordIndex,
      };
    }),
  );
}
