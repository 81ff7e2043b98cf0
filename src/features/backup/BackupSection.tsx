import {useState, type ReactElement} from 'react';

import {describeMissing, describeReplacement} from './backupWords';
import {handOver} from './handOver';
import {useServices} from '../../app/hooks';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmProvider';
import {Notice} from '../../components/Notice';
import {ProgressDialog} from '../../components/ProgressDialog';
import {Section} from '../../components/Section';
import {Note} from '../../components/Typography';
import {showStatus} from '../../components/messages';
import {useAction} from '../../components/useAction';
import {useLongWork} from '../../components/useLongWork';
import {restoreBackup} from '../../data/backup/backupWrites';
import {exportBackup} from '../../data/backup/exportBackup';
import {verifyBackup} from '../../data/backup/verifyBackup';
import type {IncomingFile} from '../../services/documents/types';

export function BackupSection(): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const {progress, run} = useLongWork();
  const [missingCount, setMissingCount] = useState(0);
  const [busy, setBusy] = useState(false);

  /** Between two dialogs, and while a large file is copied in, nothing else covers the buttons. */
  async function alone(work: () => Promise<void>): Promise<void> {
    setMissingCount(0);
    setBusy(true);
    await work().finally(() => setBusy(false));
  }

  async function exportFile(): Promise<void> {
    const exported = await run('Creating the backup', watch => exportBackup(services, watch));
    await handOver(exported.file);
    setMissingCount(exported.missingPhotos.length);
    showStatus('Backup file created');
  }

  async function restoreFrom(file: IncomingFile): Promise<void> {
    const backup = await run('Checking the backup', watch => verifyBackup(services, file, watch));
    const text = await describeReplacement(services, backup);
    const question = {title: 'Replace your log?', text, yes: 'Replace all', destructive: true};
    if (!(await confirm(question))) return;
    await run('Restoring the backup', watch => restoreBackup(services, backup, watch));
    showStatus('Backup restored');
  }

  async function importFile(): Promise<void> {
    const file = await services.documents.pick();
    // A copy that will not close is cleared at the next launch, and is no failure of the restore.
    if (file) await restoreFrom(file).finally(() => file.close().catch(() => undefined));
  }

  const onExport = useAction('No backup file was created', () => alone(exportFile));
  const onImport = useAction('Not restored. Nothing was changed', () => alone(importFile));

  return (
    <Section title="Backup">
      <Note>One ZIP file holds all your records and photos. Keep it off this device.</Note>
      <Button mode="outlined" disabled={busy} onPress={onExport}>
        Export backup
      </Button>
      <Button mode="outlined" disabled={busy} onPress={onImport}>
        Import backup
      </Button>
      {missingCount > 0 && <Notice text={describeMissing(missingCount)} />}
      {progress && <ProgressDialog {...progress} />}
    </Section>
  );
}
