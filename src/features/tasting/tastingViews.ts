import {liveQuery, queries} from '../../app/queries';
import type {Tasting, TastingPhoto} from '../../model/entities';
import type {Database} from '../../data/database/types';

export interface TastingView {
  tasting: Tasting | null;
  photos: TastingPhoto[];
}

export async function readTasting(db: Database, batchId: string): Promise<TastingView> {
  const photos = await db.tastingPhotos.find({batchId});
  return {
    tasting: await db.tastings.one({batchId}),
    photos: photos.sort((a, b) => a.position - b.position),
  };
}

export const {useTastingQuery} = queries.injectEndpoints({
  endpoints: build => ({
    tasting: build.query(liveQuery(['tastings', 'tastingPhotos'], readTasting)),
  }),
});
