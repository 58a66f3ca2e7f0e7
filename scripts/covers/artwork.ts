/** A cover, drawn on a canvas of 100 by 100 units. */
export interface Artwork {
  /** The background, from top to bottom. */
  gradient: readonly [string, string];
  /** The colour behind the play-along screen. */
  tint: string;
  /** SVG elements, from back to front. */
  shapes: readonly string[];
}

export type ArtworksById = Record<string, Artwork>;

export function drawArtwork({ gradient: [topColor, bottomColor], shapes }: Artwork): string {
  return `<svg viewBox="0 0 100 100">
    <linearGradient id="background" x2="0.25" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>${shapes.join('')}
  </svg>`;
}
