export const progressions = {
  title: 'Progressions',
  allGenres: 'All',
  genres: {
    pop: 'Pop',
    rock: 'Rock',
    blues: 'Blues',
    folk: 'Folk',
    jazz: 'Jazz',
    soul_funk: 'Soul & Funk',
    latin_reggae: 'Latin & Reggae',
    country: 'Country',
  },
  details: '{{difficulty}} · {{bpm}}\u00a0BPM',
} as const;
