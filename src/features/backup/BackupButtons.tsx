import type {ReactElement} from 'react';

import type {Backup} from './useBackup';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ProgressDialog} from '../../components/ProgressDialog';
import {useColors} from '../../components/theme';

export function BackupButtons({
  busy,
  progress,
  gaps,
  refusal,
  damaged,
  ...on
}: Backup): ReactElement {
  const {error} = useColors();
  return (
    <>
      <Button mode="outlined" disabled={busy} onPress={on.onExport}>
        Export backup
      </Button>
      {gaps && <Notice text={gaps} />}
      <Button mode="outlined" disabled={busy} onPress={on.onImport}>
        Import backup
      </Button>
      {refusal && <Notice text={refusal} />}
      {damaged && (
        <Button textColor={error} disabled={busy} onPress={on.onStartAfresh}>
          Start afresh
        </Button>
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
