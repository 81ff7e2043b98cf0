import {CommonActions, StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../app/hooks';
import type {Routes} from '../app/routes';
import {reportFailure} from '../components/messages';
import {openTapsWith, stopOpeningTaps} from '../data/reminders/reminderEvents';
import type {Subject} from '../services/reminders/types';

type Navigator = NavigationContainerRef<Routes>;

/** Goes on top of whatever is open, so that a half-filled form beneath is kept. */
function open(navigator: Navigator, subject: Subject): void {
  if (subject.kind === 'test') return;
  const {batchId} = subject;
  const [name, params] =
    subject.kind === 'task' ? ['BatchDetail', {batchId, screen: 'Tasks'}] : ['Timer', {batchId}];
  const top = navigator.getRootState()?.routes.at(-1);
  const alreadyThere = top?.name === name && (top.params as {batchId: string}).batchId === batchId;
  navigator.dispatch(
    alreadyThere ? CommonActions.navigate(name, params) : StackActions.push(name, params),
  );
}

/** Opens what a tapped notification is about, once navigation is `ready`. */
export function useNotificationTaps(navigator: Navigator, ready: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!ready) return;
    openTapsWith(services, subject => open(navigator, subject)).catch(
      reportFailure('The notification could not be opened'),
    );
    return stopOpeningTaps;
  }, [navigator, ready, services]);
}
