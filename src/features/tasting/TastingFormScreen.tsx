import {useState, type ReactElement} from 'react';

import {ScoreField} from './ScoreField';
import {TastingPhotoFields} from './TastingPhotoFields';
import {useTastingQuery} from './tastingViews';
import {useServices} from '../../app/hooks';
import type {ScreenProps} from '../../app/routes';
import {useConfirm} from '../../components/ConfirmProvider';
import {DeleteButton} from '../../components/DeleteButton';
import {Loaded} from '../../components/Loaded';
import {Note} from '../../components/Typography';
import {Field} from '../../components/form/Field';
import {FormScreen} from '../../components/form/FormScreen';
import {numberCodec, optionalTextCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {LENGTHS} from '../../data/schema/ranges';
import {SCORES, type ScoreKey} from '../../data/tastings/scores';
import type {TastingView} from '../../data/tastings/tastingReads';
import {deleteTasting, saveTasting, type TastingFields} from '../../data/tastings/tastingWrites';
import {usePhotoForm, useSaveWhenReady} from '../photos/usePhotoForm';
import {useTimerStop} from '../timer/useTimerStop';

function perScore<T>(make: (max: number) => T): Record<ScoreKey, T> {
  return Object.fromEntries(SCORES.map(({key, max}) => [key, make(max)])) as Record<ScoreKey, T>;
}

const DELETE = {
  title: 'Delete this tasting?',
  text: 'Its scores, notes and photos are deleted, and the batch returns to Aging.',
  yes: 'Delete',
  destructive: true,
};

function TastingForm({batchId, view}: {batchId: string; view: TastingView}): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const timer = useTimerStop(batchId, 'tasting');
  const [{tasting, photos: saved}] = useState(view);
  const editor = useEditor({
    codecs: {
      ...perScore(max => numberCodec({min: 1, max, whole: true})),
      notes: optionalTextCodec(LENGTHS.notes),
    },
    initial: tasting ?? {...perScore(() => null), notes: null},
    required: perScore(max => `Choose a score from 1 to ${max}.`),
  });
  const photoForm = usePhotoForm({editor, saved: saved.map(({path, kind}) => ({path, tag: kind}))});
  const {leave, leaving} = useLeaveGuard(editor.edited || photoForm.edited);

  const save = useSaveWhenReady(photoForm, photos =>
    editor.submit(async values => {
      if (!(await timer.confirmStop())) return;
      const tagged = photos.map(({path, tag}) => ({path, kind: tag}));
      await saveTasting(services, batchId, values as TastingFields, tagged);
      leave();
    })(),
  );

  async function confirmAndDelete(): Promise<void> {
    if (!(await confirm(DELETE))) return;
    await deleteTasting(services, batchId);
    leave();
  }

  return (
    <FormScreen title={tasting ? 'Edit tasting' : 'Tasting'} onSave={save} disabled={leaving}>
      {!tasting && (
        <Note>Saving completes the batch: its day count stops, and so do its reminders.</Note>
      )}
      {SCORES.map(({key, label, max}) => (
        <ScoreField key={key} editor={editor} name={key} label={label} max={max} />
      ))}
      <Field editor={editor} name="notes" label="Notes" multiline />
      <TastingPhotoFields form={photoForm} />
      {tasting && <DeleteButton label="Delete tasting" onDelete={confirmAndDelete} />}
    </FormScreen>
  );
}

export function TastingFormScreen({route}: ScreenProps<'TastingForm'>): ReactElement {
  const {batchId} = route.params;
  const query = useTastingQuery(batchId);
  return <Loaded query={query}>{view => <TastingForm batchId={batchId} view={view} />}</Loaded>;
}
