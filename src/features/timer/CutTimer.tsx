import type {ReactElement} from 'react';

import {TimerFace} from './TimerFace';
import {ButtonRow, VatButton} from './VatButton';
import type {TimerControls} from './useTimerControls';
import {useServices} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../components/Button';
import {Footer, Scroll} from '../../components/Screen';
import {ValueRow} from '../../components/ValueRow';
import {Field} from '../../components/form/Field';
import {numberCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {usePickedField} from '../../components/form/usePickedField';
import {showStatus} from '../../components/messages';
import {useAction} from '../../components/useAction';
import {RANGES} from '../../data/schema/ranges';
import {actualMinutes, type Timer} from '../../data/timers/timerRules';
import {storeActualMinutes} from '../../data/timers/timerWrites';
import {inRange} from '../../utils/numbers';
import {withUnit} from '../../utils/units';

const ANY_MINUTES = {min: 0, max: 1_000_000, whole: true};
const {min, max} = RANGES.coagMinutes;

interface Props {
  timer: Timer;
  controls: TimerControls;
}

/** Offers the actual minutes for the make log. */
export function CutTimer({timer, controls}: Props): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const editor = useEditor({
    codecs: {minutes: numberCodec(ANY_MINUTES)},
    initial: {minutes: actualMinutes(timer, services.now())},
    required: {minutes: 'Enter the minutes from rennet to cut.'},
  });
  const fits = inRange(usePickedField(editor, 'minutes').value ?? min, RANGES.coagMinutes);

  const store = editor.submit(async ({minutes}) => {
    await storeActualMinutes(services, timer.batchId, minutes ?? 0, fits ? 'coagMinutes' : 'memo');
    showStatus(`${minutes} min stored in the ${fits ? 'make log' : 'memo'}`);
    navigation.goBack();
  });
  const skip = useAction('The timer did not change', async () => {
    await controls.act({type: 'reset'});
    navigation.goBack();
  });

  return (
    <>
      <Scroll>
        <TimerFace timer={timer} phase="cut" />
        <ValueRow label="Planned" value={withUnit(timer.plannedMinutes, 'min')} />
        <Field
          editor={editor}
          name="minutes"
          label="Actual minutes"
          hint={
            fits
              ? null
              : `A coagulation time is ${min} to ${max} minutes, so this can only go in the memo.`
          }
        />
        <ButtonRow>
          {controls.undo && (
            <Button icon="undo" onPress={controls.undo}>
              Undo
            </Button>
          )}
          <Button onPress={() => skip()}>Don’t store</Button>
        </ButtonRow>
      </Scroll>
      <Footer>
        <ButtonRow>
          <VatButton mode="contained" onPress={store}>
            {fits ? 'Store in make log' : 'Add to memo'}
          </VatButton>
        </ButtonRow>
      </Footer>
    </>
  );
}
