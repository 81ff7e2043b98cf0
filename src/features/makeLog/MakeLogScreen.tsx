import {useState, type ReactElement} from 'react';

import {MakeFieldset, makeCodecs} from './MakeFieldset';
import {useMakeLogQuery} from './makeLogSlice';
import {saveMakeLog} from './makeLogWrites';
import {useAppSelector, useServices} from '../../app/hooks';
import {useAppNavigation, type ScreenProps} from '../../app/navigation/routes';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {durationCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import type {MakeLog} from '../../model/entities';
import {RANGES} from '../../model/ranges';
import {BeginAgingDialog} from '../batches/BeginAgingDialog';
import {useBatch} from '../batches/batchesSlice';
import {selectUnit} from '../settings/settingsSlice';

function MakeLogForm({log}: {log: MakeLog}): ReactElement {
  const {batchId} = log;
  const services = useServices();
  const navigation = useAppNavigation();
  const making = useBatch(batchId)?.status === 'making';
  const [beginning, setBeginning] = useState(false);
  const editor = useEditor<Omit<MakeLog, 'batchId'>>({
    codecs: {
      ...makeCodecs(useAppSelector(selectUnit)),
      flocSeconds: durationCodec(RANGES.flocSeconds),
    },
    initial: log,
  });
  const {leave, leaving} = useLeaveGuard(editor.edited);

  // This form can stay open after a save, so it stores all of its values rather than the changes.
  const saveThen = (next: () => void): (() => Promise<void>) =>
    editor.submit(async values => {
      await saveMakeLog(services, batchId, values);
      next();
    });

  return (
    <FormScreen title="Make log" onSave={saveThen(leave)} disabled={leaving}>
      <MakeFieldset editor={editor}>
        {making && (
          <Button
            mode="contained-tonal"
            icon="timer-outline"
            onPress={saveThen(() => leave(() => navigation.replace('Timer', {batchId})))}>
            Start timer
          </Button>
        )}
        <Field editor={editor} name="flocSeconds" label="Flocculation time" />
      </MakeFieldset>
      {making && (
        <Button mode="outlined" onPress={saveThen(() => setBeginning(true))}>
          Begin aging
        </Button>
      )}
      {beginning && (
        <BeginAgingDialog
          batchId={batchId}
          onClose={() => setBeginning(false)}
          onBegun={() => leave(() => navigation.popTo('BatchDetail', {batchId, screen: 'Aging'}))}
        />
      )}
    </FormScreen>
  );
}

export function MakeLogScreen({route}: ScreenProps<'MakeLog'>): ReactElement {
  const query = useMakeLogQuery(route.params.batchId);
  return <Loaded query={query}>{log => <MakeLogForm log={log} />}</Loaded>;
}
