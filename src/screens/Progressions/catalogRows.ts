import { type Genre, GENRES, listProgressions, type Progression } from '@fretside/core';

export type CatalogRow = { key: string } & (
  | { type: 'heading'; genre: Genre }
  | { type: 'tiles'; progressions: Progression[] }
  /** A progression that would be alone in its row takes the whole width. */
  | { type: 'wideTile'; progression: Progression }
);

function listGenreRows(genre: Genre, columnCount: number): CatalogRow[] {
  const genreProgressions = listProgressions().filter((entry) => entry.genre === genre);
  const rows: CatalogRow[] = [{ key: genre, type: 'heading', genre }];
  for (let index = 0; index < genreProgressions.length; index += columnCount) {
    const progressions = genreProgressions.slice(index, index + columnCount);
    const progression = progressions[0]!;
    rows.push(
      progressions.length === 1
        ? { key: progression.id, type: 'wideTile', progression }
        : { key: progression.id, type: 'tiles', progressions },
    );
  }
  return rows;
}

/** Returns the sections of all genres, or only of `genre`. */
export function listCatalogRows(genre: Genre | null, columnCount: number): CatalogRow[] {
  return (genre ? [genre] : GENRES).flatMap((entry) => listGenreRows(entry, columnCount));
}
