import type {ReactElement} from 'react';

import {useBatch, useStays} from '../../app/heldSelectors';
import {useAppSelector, useServices} from '../../app/hooks';
import type {ScreenProps} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {BatchGone} from '../../components/BatchGone';
import {Button} from '../../components/Button';
import {Note} from '../../components/Typography';
import {ValueRow} from '../../components/ValueRow';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {numberCodec, temperatureCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {fillField} from '../../components/form/usePickedField';
import type {Batch} from '../../data/batches/batchTables';
import {
  NO_TARGETS,
  TARGET_FIELDS,
  checkTargets,
  describeTargets,
  suggestedTargets,
  type Targets,
} from '../../data/caves/targetRules';
import {RANGES} from '../../data/schema/ranges';
import {ALL_TIME} from '../../utils/dates';

function TargetsForm({batch}: {batch: Batch}): ReactElement {
  const services = useServices();
  const unit = useAppSelector(selectUnit);
  const [temperature, humidity] = [temperatureCodec(unit), numberCodec(RANGES.humidityPct, '%')];
  const [stay] = useStays(batch.id).slice(-1);
  const editor = useEditor<Targets>({
    codecs: {
      targetTempMinC: temperature,
      targetTempMaxC: temperature,
      targetHumidityMinPct: humidity,
      targetHumidityMaxPct: humidity,
    },
    initial: stay ?? NO_TARGETS,
  });
  const {leave, leaving} = useLeaveGuard(editor.edited);
  const suggested = suggestedTargets(batch.cheeseType);

  const fill = (targets: Targets): void =>
    TARGET_FIELDS.forEach(name => fillField(editor, name, targets[name]));

  const save = editor.submit(async targets => {
    checkTargets(targets);
    await services.repository.transact(db =>
      db.stays.put({batchId: batch.id, since: ALL_TIME.from, caveId: null, ...stay, ...targets}),
    );
    leave();
  });

  return (
    <FormScreen title="Targets" onSave={save} disabled={leaving}>
      <Note>
        Readings are compared with these. Leave a pair empty for no target, as for the humidity of a
        waxed wheel.
      </Note>
      <Field editor={editor} name="targetTempMinC" label="Lowest temperature" />
      <Field editor={editor} name="targetTempMaxC" label="Highest temperature" />
      <Field editor={editor} name="targetHumidityMinPct" label="Lowest humidity" />
      <Field editor={editor} name="targetHumidityMaxPct" label="Highest humidity" />
      {suggested && (
        <>
          <ValueRow
            label={`Suggested for ${batch.cheeseType}`}
            value={describeTargets(suggested, unit)}
          />
          <Button mode="outlined" onPress={() => fill(suggested)}>
            Use suggestion
          </Button>
        </>
      )}
      <Button onPress={() => fill(NO_TARGETS)}>Clear targets</Button>
    </FormScreen>
  );
}

export function TargetsScreen({route}: ScreenProps<'Targets'>): ReactElement {
  const batch = useBatch(route.params.batchId);
  return batch ? <TargetsForm batch={batch} /> : <BatchGone />;
}
