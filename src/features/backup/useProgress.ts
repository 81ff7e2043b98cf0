import {useState, type ComponentProps} from 'react';
import {Platform} from 'react-native';

import type {ProgressDialog} from '../../components/ProgressDialog';
import {Cancelled, type Watch} from '../../utils/pacing';
import {pause} from '../../utils/pause';

/** iOS shows no dialog or sheet while the one before it is still closing. */
const HANDOVER_MS = Platform.OS === 'ios' ? 250 : 0;

type Progress = ComponentProps<typeof ProgressDialog>;
/** Resolves to null if the maker cancels. */
type Run = <T>(title: string, work: (watch: Watch) => Promise<T>) => Promise<T | null>;

/** The props of a `ProgressDialog` while work runs, and the function that runs it. */
export function useProgress(): [Progress | null, Run] {
  const [progress, setProgress] = useState<Progress | null>(null);

  const run: Run = async (title, work) => {
    const stopper = new AbortController();
    const show = (share: number | null): void =>
      setProgress({title, share, onCancel: share === 1 ? undefined : () => stopper.abort()});
    await pause(HANDOVER_MS);
    show(null);
    try {
      await pause();
      return await work({signal: stopper.signal, onProgress: show});
    } catch (error) {
      if (error instanceof Cancelled) return null;
      throw error;
    } finally {
      setProgress(null);
      await pause(HANDOVER_MS);
    }
  };

  return [progress, run];
}
