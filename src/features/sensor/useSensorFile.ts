import {useEffect, useState} from 'react';

import {useServices} from '../../app/hooks';
import {useAction} from '../../components/useAction';
import type {LongWork} from '../../components/useLongWork';
import {
  readSensorFile,
  type Answers,
  type SensorFile,
} from '../../data/sensor/reader/readSensorFile';
import type {IncomingFile} from '../../services/documents/types';
import {describeError} from '../../utils/errors';
import {Cancelled, createPace} from '../../utils/pacing';

interface Outcome {
  file: SensorFile | null;
  answers: Answers;
  /** Why the chosen file cannot be read. */
  problem: string | null;
}

interface ChosenFile extends Outcome {
  choose(): Promise<void>;
  answer(more: Answers): Promise<void>;
}

const NOTHING: Outcome = {file: null, answers: {}, problem: null};

/** The file that the maker chose. It stays open, since each answer has it read again. */
export function useSensorFile(run: LongWork['run']): ChosenFile {
  const {documents, now} = useServices();
  const [source, setSource] = useState<IncomingFile>();
  const [outcome, setOutcome] = useState(NOTHING);

  useEffect(
    () => () => {
      source?.close().catch(() => undefined);
    },
    [source],
  );

  async function read(from: IncomingFile, answers: Answers): Promise<void> {
    try {
      const file = await run('Reading the file', watch =>
        readSensorFile(from, answers, now(), createPace(watch)),
      );
      setOutcome({file, answers, problem: null});
    } catch (error) {
      if (!(error instanceof Cancelled)) setOutcome({...NOTHING, problem: describeError(error)});
    }
  }

  const choose = useAction('Could not open the file', async () => {
    const picked = await documents.pick();
    if (!picked) return;
    setSource(picked);
    setOutcome(NOTHING);
    await read(picked, {});
  });

  return {
    ...outcome,
    choose,
    answer: async more => source && read(source, {...outcome.answers, ...more}),
  };
}
