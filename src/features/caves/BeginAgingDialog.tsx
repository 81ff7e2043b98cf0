import type {ReactElement} from 'react';

import {useAppSelector, useServices} from '../../app/hooks';
import {selectToday} from '../../app/todaySlice';
import {Notice} from '../../components/Notice';
import {Note} from '../../components/Typography';
import {DateField} from '../../components/form/DateField';
import {FormDialog} from '../../components/form/FormDialog';
import {dateCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {beginAging} from '../../data/caves/beginAging';
import {useTimerActive} from '../timer/timerViews';

interface Props {
  batchId: string;
  /** For a form beneath that has unsaved edits. */
  saveFirst?(): Promise<void>;
  onBegun(): void;
  onClose(): void;
}

export function BeginAgingDialog({batchId, saveFirst, onBegun, onClose}: Props): ReactElement {
  const services = useServices();
  const today = useAppSelector(selectToday);
  const timing = useTimerActive(batchId);
  const editor = useEditor({
    codecs: {agingStartDate: dateCodec(today)},
    initial: {agingStartDate: today},
  });
  const begin = editor.submit(async ({agingStartDate}) => {
    await saveFirst?.();
    await beginAging(services, batchId, agingStartDate);
    onClose();
    onBegun();
  });
  return (
    <FormDialog title="Begin aging" action="Begin aging" onSubmit={begin} onClose={onClose}>
      {timing && <Notice text="This stops the running timer and cancels its alert." />}
      <Note>If the wheel is already in the cave, give the day that it went in.</Note>
      <DateField editor={editor} name="agingStartDate" label="Aging start" />
    </FormDialog>
  );
}
