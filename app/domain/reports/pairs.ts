import type { Photo, PhotoCategory } from '../records/photo';
import type { PhotoPair } from '../records/report';
import { byArea } from './areas';

function pairWithinArea(photos: readonly Photo[]): PhotoPair[] {
  const ofCategory = (wanted: PhotoCategory) => photos.filter(({ category }) => category === wanted);
  // Restoration crews shoot damage where others shoot a before.
  const befores = [...ofCategory('before'), ...ofCategory('damage')];
  const afters = ofCategory('after');
  const isUnderWay = afters.length === 0 && befores[0]?.category === 'before' && befores[0].area !== null;

  // People walk a room in the same order both times, so the first goes with the first.
  return (isUnderWay ? ofCategory('progress').slice(-1) : afters).flatMap((after) => {
    const index = befores.findIndex(({ takenAt }) => takenAt < after.takenAt);
    return index < 0 ? [] : befores.splice(index, 1).map(({ id }) => ({ beforeId: id, afterId: after.id }));
  });
}

/** The photos are in time order. Pairs that the user made hold for as long as both photos are among them. */
export function pairPhotos(photos: readonly Photo[], chosen: readonly PhotoPair[] | null): PhotoPair[] {
  const unused = new Set(photos.map(({ id }) => id));
  const holding =
    chosen?.filter(({ beforeId, afterId }) => unused.delete(beforeId) && unused.delete(afterId)) ?? [];
  if (holding.length > 0 || chosen?.length === 0) return holding;
  return byArea(photos).flatMap(([, ofArea]) => pairWithinArea(ofArea));
}

/** Puts one photo where another is. If it was paired already, the two trade places. */
export function swapPhotos(pairs: readonly PhotoPair[], oldId: string, newId: string): PhotoPair[] {
  const swapped = (id: string) => (id === oldId ? newId : id === newId ? oldId : id);
  return pairs.map(({ beforeId, afterId }) => ({ beforeId: swapped(beforeId), afterId: swapped(afterId) }));
}

export const idsOfPair = ({ beforeId, afterId }: PhotoPair) => [beforeId, afterId];

/** Any pair that held one of the two is split. */
export function addPair(pairs: readonly PhotoPair[], added: PhotoPair): PhotoPair[] {
  return [...pairs.filter((pair) => !idsOfPair(pair).some((id) => idsOfPair(added).includes(id))), added];
}
