import {useEffect, useState} from 'react';

import {useServices} from '../../app/hooks';
import {reportFailure} from '../../components/messages';
import type {Batch} from '../../data/batches/batchTables';
import {previewImport, type Preview} from '../../data/sensor/importPreview';
import type {Readings} from '../../data/sensor/reader/readTable';
import {Cancelled, createPace} from '../../utils/pacing';

export interface ImportRequest {
  readings: Readings;
  /** The wheel that gets them, or else the cave's id. A wheel's dates may change meanwhile. */
  to: Batch | string;
  replace: boolean;
}

export const ownerOf = (to: ImportRequest['to']): {batchId: string} | {caveId: string} =>
  typeof to === 'string' ? {caveId: to} : {batchId: to.id};

/** What Import would do. While it `isStale`, it is still that of the request before. */
export function usePreview(request: ImportRequest | null): {
  preview: Preview | null;
  isStale: boolean;
} {
  const {repository} = useServices();
  const [done, setDone] = useState<{request: ImportRequest; preview: Preview}>();

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const pace = createPace({signal: controller.signal});
    repository
      .read(db => previewImport(db, ownerOf(request.to), request, pace))
      .then(preview => setDone({request, preview}))
      .catch(error => {
        if (!(error instanceof Cancelled)) reportFailure('Could not compare with the log')(error);
      });
    return () => controller.abort();
  }, [repository, request]);

  return {preview: (request && done?.preview) ?? null, isStale: done?.request !== request};
}
