import type { ArtworksById } from './artwork';
import { BLUES_ARTWORKS } from './genres/blues';
import { COUNTRY_ARTWORKS } from './genres/country';
import { FOLK_ARTWORKS } from './genres/folk';
import { JAZZ_ARTWORKS } from './genres/jazz';
import { LATIN_REGGAE_ARTWORKS } from './genres/latinReggae';
import { POP_ARTWORKS } from './genres/pop';
import { ROCK_ARTWORKS } from './genres/rock';
import { SOUL_FUNK_ARTWORKS } from './genres/soulFunk';

export const ARTWORKS: ArtworksById = {
  ...POP_ARTWORKS,
  ...ROCK_ARTWORKS,
  ...BLUES_ARTWORKS,
  ...FOLK_ARTWORKS,
  ...JAZZ_ARTWORKS,
  ...SOUL_FUNK_ARTWORKS,
  ...LATIN_REGGAE_ARTWORKS,
  ...COUNTRY_ARTWORKS,
};
