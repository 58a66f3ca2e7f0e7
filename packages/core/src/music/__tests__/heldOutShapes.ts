// Model-written and model-labelled, apart from the shared cases. Frets are in base 36 (a is 10), x is muted;
// then the accepted first names, none for "No match".
export const HELD_OUT_SHAPES = `
  022000 Em, xx0232 D, x02220 A, 020100 E7, xx0212 D7, 320001 G7, xx3210 Fmaj7, xx0222 Dmaj7,
  x02120 Amaj7, 020000 Em7, 022033 Em7, xx0211 Dm7, xx0230 Dsus2, x02230 Asus4, 022200 Esus4,
  x02030 A7sus4, x32033 Cadd9, 320033 G, xx3211 F, 022120 E6, x02222 A6, xx0202 D6 Bm/D,
  xx0201 Dm6, 022020 Em6, x02110 Am(maj7), 024000 Emadd9, x20202 Bm7, 320002 Gmaj7,
  466544 Ab G#, x68886 Eb D#, x46654 C#m Dbm, 466444 G#m Abm, x13321 Bbm A#m, 131111 Fm7,
  x57565 Dm7, x35453 Cmaj7, 5x665x Amaj7, x79787 Em7, 8a8988 C7, x57755 Dsus2, 577755 Asus4,
  032010 C/E, x42220 A/C#, 4x2400 E/G#, x03211 F/A, x33211 F/C, x00232 D/A, 2x0212 D7/F#,
  x20001 G7/B, x22010 C/B Cmaj7/B, x30232 D/C D7/C, 002210 Am/E, xx3231 Dm/F F6,
  xx0010 C/D Cadd9/D D9sus4, 332000 Cmaj7/G, 2x2210 F#m7b5 Am/F#,
  xxx553 C, xxx010 C/G C, xxx555 Am/C Am, xx543x G, x1023x Bbmaj7, xxx787 G/D G, xx999x E/B E,
  x323xx C7, 8x99xx Cmaj7, x535xx Dm7, x5x57x D7, 5x45xx Am6 F#dim/A,
  133xxx F5, x022xx A5, xx023x D5, xxx7ax D5, x799xx E5, 68xxxx Bb5 A#5, xx57xx G5,
  x5455x D9, x5355x Dm9, x3243x Cmaj9, 5x567x A13, x5454x D7b9, x5456x D7#9, 3x344x G7#5,
  3x342x G7b5, 5x553x Am11, 3x243x G6, 3x233x Gm6, x5656x Dm7b5, x3424x Cdim7, xx2323 Edim7,
  x2343x Bdim, xx3221 Faug, x7655x Eaug, x54455 D6/9, x33333 C9sus4 C11,
  x02xxx A5, x35xxx C5, 53xxxx Minor_3rd Am, xx00xx G5/D G5 Perfect_4th, 3x3xxx Minor_7th,
  34xxxx Tritone, xx5x8x Octave, 50xxxx Unison, x3x2xx Major_6th, 30xxxx Major_2nd,
  ceeccc Em, xcedec Amaj7, fhhgff G, xxxjkj G/D G, xxxmmm Dm/F Dm, xhjjih Dm,
  xxx740, 951xxx, x73xx2, 6210x2`
  .split(',')
  .map((entry) => entry.trim().split(' '))
  .map(([frets, ...names]) => ({
    frets: frets.split('').map((fret) => (fret === 'x' ? -1 : parseInt(fret, 36))),
    acceptedNames: names.map((name) => name.replace('_', ' ')),
  }));
