import {Platform} from 'react-native';

import {AlarmType, EventType, TriggerType, notifee, type Event, type EventDetail} from './notifee';
import {createNotifeeAccess, exactAlarmsAllowed} from './notifeeAccess';
import {CATEGORIES, CHANNELS, alertContent, countdownContent, subjectOf} from './notifeeContent';
import type {ReminderEvent, ReminderListener, Reminders} from './types';
import {pause} from '../../utils/pause';
import {SECOND} from '../../utils/zone';
import type {Preferences} from '../preferences/types';

function eventOf({notification, pressAction}: EventDetail): ReminderEvent | null {
  const subject = subjectOf(notification);
  const id = pressAction?.id;
  // Without a press, this is the old intent of an activity that Android has recreated.
  if (!subject || !id) return null;
  return {subject, action: id === 'extend' || id === 'done' ? id : 'open'};
}

/** Creating and delivering a notification are events too, and answering those would loop. */
const pressesOnly =
  (listener: ReminderListener) =>
  async ({type, detail}: Event): Promise<void> => {
    const event =
      type === EventType.PRESS || type === EventType.ACTION_PRESS ? eventOf(detail) : null;
    if (!event) return;
    await listener(event);
    // Android also keeps each press for the next activity to ask for. Asking now uses it up.
    if (Platform.OS === 'android') await notifee.getInitialNotification();
    // An iOS button has opened the app, which should show what it did.
    else if (event.action !== 'open') await listener({...event, action: 'open'});
  };

export function createReminders(preferences: Preferences): Reminders {
  const access = createNotifeeAccess(preferences);
  let prepared = false;

  async function mayNotify(): Promise<boolean> {
    if (!prepared) {
      await notifee.createChannels(Object.values(CHANNELS));
      await notifee.setNotificationCategories(CATEGORIES);
      prepared = true;
    }
    return (await access.permissionState()) === 'granted';
  }

  return {
    ...access,

    async schedule(id, fireAt, title, body, subject) {
      if (!(await mayNotify())) return 'denied';
      // Given an exact type without that permission, notifee reports success and sets no alarm.
      const exact = await exactAlarmsAllowed();
      const exactType =
        subject.kind === 'task'
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_ALARM_CLOCK;
      await notifee.createTriggerNotification(alertContent(id, title, body, subject), {
        type: TriggerType.TIMESTAMP,
        // iOS drops the milliseconds, which would make it early.
        timestamp: Math.ceil(fireAt / SECOND) * SECOND,
        alarmManager: {type: exact ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
      return exact ? 'scheduled' : 'inexact';
    },

    async cancel(id) {
      await notifee.cancelTriggerNotification(id);
      // Android answers before it has deleted its row. Scheduling the same id in that moment, as
      // Resume after Pause does, would lose the new row.
      for (let tries = 0; tries < 40; tries++) {
        if (!(await notifee.getTriggerNotificationIds()).includes(id)) return;
        await pause(25);
      }
    },

    dismiss: id => notifee.cancelDisplayedNotification(id),

    pending: async () =>
      (await notifee.getTriggerNotifications()).flatMap(({notification}) =>
        notification?.id ? {id: notification.id, subject: subjectOf(notification)} : [],
      ),

    // Android also lists notifications of its own making, such as a group's summary.
    shown: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({id, notification}) =>
        id && subjectOf(notification) ? id : [],
      ),

    async showCountdown(id, title, body, subject) {
      if (Platform.OS !== 'android' || !(await mayNotify())) return;
      await notifee.displayNotification(countdownContent(id, title, body, subject));
    },

    onEvent(listener) {
      notifee.onForegroundEvent(pressesOnly(listener));
      notifee.onBackgroundEvent(pressesOnly(listener));
    },

    async launchEvent() {
      const initial = await notifee.getInitialNotification();
      return initial && eventOf(initial);
    },
  };
}
