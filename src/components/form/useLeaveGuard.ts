import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import {useConfirm} from '../ConfirmProvider';
import {useUnloadWarning} from './useUnloadWarning';

const QUESTION = {
  title: 'Discard your changes?',
  text: 'What you entered here has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  destructive: true,
};

interface LeaveGuard {
  /** Leaves without asking, as after a save: back, unless `navigate` goes elsewhere. */
  leave(navigate?: () => void): void;
  /** True from then on, so that a second tap on Save does nothing while the screen slides away. */
  leaving: boolean;
}

/** Asks before the screen is left with unsaved changes, by any button or gesture. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [exit, setExit] = useState<{navigate(): void} | null>(null);

  // A browser's Back button stays within reach while the question is open.
  const asking = useRef(false);

  useUnloadWarning(unsaved && !exit);
  usePreventRemove(unsaved && !exit, async ({data}) => {
    if (asking.current) return;
    asking.current = true;
    const discard = await confirm(QUESTION);
    asking.current = false;
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => exit?.navigate(), [exit]);

  return {
    leave: (navigate = navigation.goBack) => setExit(first => first ?? {navigate}),
    leaving: exit !== null,
  };
}
