import type {ReactElement} from 'react';

import type {TimerControls} from './useTimerControls';
import {useServices} from '../../app/hooks';
import {Note} from '../../components/Typography';
import {Field} from '../../components/form/Field';
import {FormDialog} from '../../components/form/FormDialog';
import {durationCodec, numberCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {saveMakeLog} from '../../data/makeLogs/makeLogWrites';
import {RANGES} from '../../data/schema/ranges';
import type {Timer} from '../../data/timers/timerRules';

interface Props {
  timer: Timer;
  multiplier: number | null;
  controls: TimerControls;
  onClose(): void;
}

/** Before the tap it sets the multiplier. After it, the time can be corrected too. */
export function FlocculationDialog({timer, multiplier, controls, onClose}: Props): ReactElement {
  const services = useServices();
  const flocculated = timer.flocSeconds !== null;
  const editor = useEditor({
    codecs: {
      seconds: durationCodec(RANGES.flocSeconds),
      multiplier: numberCodec(RANGES.flocMultiplier),
    },
    initial: {seconds: timer.flocSeconds, multiplier},
    required: flocculated ? {seconds: 'Enter the time from rennet to flocculation.'} : {},
  });
  const save = editor.submit(async values => {
    await (values.seconds === null
      ? saveMakeLog(services, timer.batchId, {flocMultiplier: values.multiplier})
      : controls.act({type: 'correctFloc', ...values, seconds: values.seconds}));
    onClose();
  });
  return (
    <FormDialog title="Flocculation" action="Save" onSubmit={save} onClose={onClose}>
      <Note>
        Milk has flocculated when a floating bowl stops spinning. That time, multiplied, is the time
        from rennet to cut.
      </Note>
      {flocculated && <Field editor={editor} name="seconds" label="Flocculation time" />}
      <Field editor={editor} name="multiplier" label="Flocculation multiplier" />
    </FormDialog>
  );
}
