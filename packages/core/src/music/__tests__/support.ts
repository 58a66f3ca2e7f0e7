import { Note } from 'tonal';

export const ALL_ROOTS = 'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B Cb Fb E# B#'.split(' ');

export function toAscii(displayName) {
  return displayName.replace(/♯/g, '#').replace(/♭/g, 'b');
}

export function sortDistinct(values) {
  return [...new Set(values)].sort((left, right) => left - right);
}

export function listNotePitchClasses(noteNames) {
  return sortDistinct(noteNames.map((noteName) => Note.chroma(toAscii(noteName))));
}

export function listMidiPitchClasses(midis) {
  return sortDistinct(midis.map((midi) => midi % 12));
}

export function listPlayedMarkers({ markers, playback }) {
  return playback.markerIndexes.map((markerIndex) => markers[markerIndex]);
}

export function formatFrets(frets) {
  return frets.map((fret) => (fret < 0 ? 'x' : fret.toString(36))).join('');
}
