/** A spec names a voicing, progression, note or degree that this version does not have. */
export class UnresolvableDiagramError extends Error {
  override name = 'UnresolvableDiagramError';
}
