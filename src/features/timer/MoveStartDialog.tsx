import type {ReactElement} from 'react';

import type {TimerControls} from './useTimerControls';
import {Note} from '../../components/Typography';
import {Field} from '../../components/form/Field';
import {FormDialog} from '../../components/form/FormDialog';
import {numberCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {RANGES} from '../../data/schema/ranges';
import type {Timer} from '../../data/timers/timerRules';
import {formatTime} from '../../utils/dateFormat';

interface Props {
  timer: Timer;
  controls: TimerControls;
  onClose(): void;
}

export function MoveStartDialog({timer, controls, onClose}: Props): ReactElement {
  const editor = useEditor({
    codecs: {minutes: numberCodec({min: 0, max: RANGES.coagMinutes.max})},
    initial: {minutes: null},
    required: {minutes: 'Enter the minutes since the rennet went in.'},
  });
  const move = editor.submit(async ({minutes}) => {
    await controls.act({type: 'moveStart', secondsAgo: Math.round((minutes ?? 0) * 60)});
    onClose();
  });
  return (
    <FormDialog title="When did the rennet go in?" action="Save" onSubmit={move} onClose={onClose}>
      <Note>
        The timer counts from {formatTime(timer.startedAt)}. Its end moves with its start.
      </Note>
      <Field editor={editor} name="minutes" label="Minutes ago" autoFocus />
    </FormDialog>
  );
}
