import {useEffect, useState} from 'react';

import {selectBatches} from '../app/heldSelectors';
import {useAppSelector, useServices} from '../app/hooks';
import type {Batch} from '../data/batches/batchTables';

export interface AlsoLogForChoice {
  /** The other batches that are not complete. */
  others: Batch[];
  /** The ids of those that are ticked. */
  ticked: string[];
  setTicked(ids: string[]): void;
  /** Call after a save, so that this batch's next form starts with the same ticks. Never fails. */
  remember(): Promise<void>;
}

/** Which other wheels share this batch's cave. */
export function useAlsoLogFor(batchId: string): AlsoLogForChoice {
  const {preferences} = useServices();
  const key = `alsoLogFor.${batchId}`;
  const [ids, setIds] = useState<string[]>();
  const others = useAppSelector(selectBatches).filter(
    batch => batch.id !== batchId && batch.status !== 'complete',
  );
  const ticked = others.map(batch => batch.id).filter(id => ids?.includes(id));

  useEffect(() => {
    // Ticks are a convenience: if they cannot be read, the list starts unticked.
    preferences
      .get<string[]>(key)
      .then(stored => setIds(chosen => chosen ?? stored ?? []))
      .catch(() => undefined);
  }, [key, preferences]);

  async function remember(): Promise<void> {
    if (ids) await preferences.set(key, ticked.length > 0 ? ticked : null).catch(() => undefined);
  }

  return {others, ticked, setTicked: setIds, remember};
}
