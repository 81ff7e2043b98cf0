import type {ReactElement} from 'react';

import {describeFound} from './backupWords';
import {handOver} from './handOver';
import {useServices} from '../../app/hooks';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmProvider';
import {ProgressDialog} from '../../components/ProgressDialog';
import {Section} from '../../components/Section';
import {Note} from '../../components/Typography';
import {showStatus} from '../../components/messages';
import {useColors} from '../../components/theme';
import {useAction} from '../../components/useAction';
import {useLongWork} from '../../components/useLongWork';
import {deleteFoundPhotos, zipFoundPhotos} from '../../data/backup/foundPhotos';
import {countOf} from '../../utils/numbers';

interface Props {
  count: number;
  onDeleted(): void;
}

export function FoundPhotosSection({count, onDeleted}: Props): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const {error} = useColors();
  const {busy, progress, run} = useLongWork();

  const onSave = useAction('No ZIP file was created', async () => {
    await handOver(await run('Creating the ZIP file', watch => zipFoundPhotos(services, watch)));
    showStatus('ZIP file created');
  });

  const onDelete = useAction('Not deleted', async () => {
    const title = `Delete ${countOf(count, 'found photo')}?`;
    const text = 'Your present log keeps its own photos. This cannot be undone.';
    if (!(await confirm({title, text, yes: 'Delete', destructive: true}))) return;
    await deleteFoundPhotos(services).finally(onDeleted);
  });

  return (
    <Section title="Found photos">
      <Note>{describeFound(count)} A backup file does not include found photos.</Note>
      <Button mode="outlined" disabled={busy} onPress={onSave}>
        Save found photos as a ZIP
      </Button>
      <Button textColor={error} disabled={busy} onPress={onDelete}>
        Delete found photos
      </Button>
      {progress && <ProgressDialog {...progress} />}
    </Section>
  );
}
