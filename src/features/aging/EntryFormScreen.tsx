import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type ReactElement} from 'react';

import {EntryForm} from './EntryForm';
import {useEntryQuery} from './agingViews';
import {useBatch} from '../../app/heldSelectors';
import type {ScreenProps} from '../../app/routes';
import {BatchGone} from '../../components/BatchGone';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import type {AgingEntry} from '../../data/entries/entryTables';

export function EntryFormScreen({route}: ScreenProps<'EntryForm'>): ReactElement {
  const {batchId, entryId} = route.params;
  const batch = useBatch(batchId);
  const query = useEntryQuery(entryId ?? skipToken);
  // Held from the opening, so that the form outlasts its own Delete.
  const [entry, setEntry] = useState<AgingEntry | null>(null);
  if (!entry && query.data && !query.isFetching) setEntry(query.data);

  if (!batch) return <BatchGone />;
  if (entry || !entryId) return <EntryForm batch={batch} entry={entry} />;
  return (
    <Screen title="Edit entry">
      <Loaded query={query}>
        {found => !found && <EmptyState icon="file-hidden" title="This entry no longer exists" />}
      </Loaded>
    </Screen>
  );
}
