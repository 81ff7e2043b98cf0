import {useMemo, type ReactElement} from 'react';
import {Text} from 'react-native-paper';

import {ColumnsFound, FilePreview} from './FilePreview';
import {FileQuestions} from './FileQuestions';
import {ImportedFiles} from './ImportedFiles';
import {useSensorFile} from './useSensorFile';
import {useBatch} from '../../app/heldSelectors';
import {useServices} from '../../app/hooks';
import type {ScreenProps} from '../../app/routes';
import {AlsoLogFor} from '../../components/AlsoLogFor';
import {BatchGone} from '../../components/BatchGone';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ProgressDialog} from '../../components/ProgressDialog';
import {Footer, Screen, Scroll} from '../../components/Screen';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {showStatus} from '../../components/messages';
import {useAction} from '../../components/useAction';
import {useAlsoLogFor} from '../../components/useAlsoLogFor';
import {useLongWork} from '../../components/useLongWork';
import type {Batch} from '../../data/batches/batchTables';
import {portionFor} from '../../data/sensor/sensorRules';
import {importReadings} from '../../data/sensor/sensorWrites';
import {countOf} from '../../utils/numbers';
import {createPace} from '../../utils/pacing';

function ImportForm({batch}: {batch: Batch}): ReactElement {
  const services = useServices();
  const {busy, progress, run} = useLongWork();
  const {file, answers, problem, choose, answer} = useSensorFile(run);
  const alsoLogFor = useAlsoLogFor(batch.id);
  const {leave, leaving} = useLeaveGuard(false);
  const readings = file?.readings;
  const portion = useMemo(
    () => readings && portionFor(batch, readings.quarters),
    [batch, readings],
  );
  const rowCount = portion?.total.rowCount ?? 0;

  const save = useAction('Not imported', async () => {
    if (!file || !readings) return;
    const batchIds = [batch.id, ...alsoLogFor.ticked];
    const served = await run('Importing', watch =>
      importReadings(services, batchIds, file.name, readings.quarters, createPace(watch)),
    );
    await alsoLogFor.remember();
    const also = batchIds.length > 1 ? `, also for ${countOf(served - 1, 'other wheel')}` : '';
    showStatus(`${countOf(rowCount, 'row')} imported${also}`);
    leave();
  });

  return (
    <Screen title="Import readings">
      <Scroll readOnly>
        {problem && <Notice text={problem} />}
        {file ? (
          <>
            <Text variant="bodyLarge">{file.name}</Text>
            <FileQuestions file={file} answers={answers} onAnswer={answer} />
            {readings && portion && (
              <FilePreview batch={batch} file={file} readings={readings} portion={portion} />
            )}
            {rowCount > 0 && (
              <AlsoLogFor
                choice={alsoLogFor}
                explanation="Each gets the rows within its own dates."
              />
            )}
            <ColumnsFound file={file} />
            <Button mode="outlined" disabled={busy} onPress={() => choose()}>
              Choose another file
            </Button>
          </>
        ) : (
          <>
            <EmptyState
              icon="file-delimited-outline"
              title="Chart your hygrometer’s readings"
              text="Export a CSV file from the hygrometer’s app and choose it here. You see what it holds before anything is imported."
            />
            <ImportedFiles batchId={batch.id} />
          </>
        )}
      </Scroll>
      <Footer>
        <Button
          mode="contained"
          disabled={busy || leaving || (!!file && rowCount === 0)}
          onPress={() => (file ? save() : choose())}>
          {file ? 'Import' : 'Choose file'}
        </Button>
      </Footer>
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

export function ImportScreen({route}: ScreenProps<'ImportReadings'>): ReactElement {
  const batch = useBatch(route.params.batchId);
  return batch ? <ImportForm batch={batch} /> : <BatchGone />;
}
