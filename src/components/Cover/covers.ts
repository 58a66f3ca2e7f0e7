import { COVERS } from '../../../assets/covers';

export function getCover(progressionId: string) {
  const cover = COVERS[progressionId];
  if (!cover) throw new RangeError(`no cover for progressionId "${progressionId}"`);
  return cover;
}
