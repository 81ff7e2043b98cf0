import type {ReactElement, ReactNode} from 'react';

import {useEntryPhotosQuery} from './agingViews';
import {useBatch} from '../../app/heldSelectors';
import {BatchGone} from '../../components/BatchGone';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import type {EntryPhoto} from '../../data/entries/entryQueries';
import {dayOrDate} from '../../data/entries/entryRules';
import {formatDateTime} from '../../utils/dateFormat';
import type {LabelledPhoto} from '../photos/labelledPhoto';

export type DescribePhoto = (photo: EntryPhoto) => LabelledPhoto;

interface Props {
  batchId: string;
  /** Gets at least one photo, newest first. */
  children(photos: EntryPhoto[], describe: DescribePhoto): ReactNode;
}

/** Loads a wheel's photos for a screen that shows them. */
export function WheelPhotos({batchId, children}: Props): ReactElement {
  const batch = useBatch(batchId);
  const query = useEntryPhotosQuery(batchId);
  if (!batch) return <BatchGone />;
  const describe: DescribePhoto = ({photoPath, takenAt}) => ({
    path: photoPath,
    label: dayOrDate(batch, takenAt),
    detail: formatDateTime(takenAt),
  });
  if (query.data?.length) return <>{children(query.data, describe)}</>;
  return (
    <Screen title="Photos">
      <Loaded query={query}>
        {() => (
          <EmptyState icon="image-outline" title="No photos yet" text="Add one to an entry." />
        )}
      </Loaded>
    </Screen>
  );
}
