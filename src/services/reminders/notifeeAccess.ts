import {Linking, Platform} from 'react-native';
import * as z from 'zod';

import {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  notifee,
} from './notifee';
import {CHANNELS} from './notifeeContent';
import type {Obstacle, PermissionState, ReminderAccess} from './types';
import type {Preferences} from '../preferences/types';

const ASKED_KEY = 'notificationsAsked';

export async function exactAlarmsAllowed(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Blocked, or turned down so far that it makes no sound. The permission shows neither. */
async function timerMuted(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const {ios} = await notifee.getNotificationSettings();
    return ios.sound === IOSNotificationSetting.DISABLED;
  }
  const channel = await notifee.getChannel(CHANNELS.timer.id);
  return (channel?.importance ?? AndroidImportance.HIGH) < AndroidImportance.DEFAULT;
}

const CHECKS: Record<Obstacle, () => Promise<boolean>> = {
  timerChannel: async () => (await notifee.isChannelBlocked(CHANNELS.timer.id)) || timerMuted(),
  taskChannel: () => notifee.isChannelBlocked(CHANNELS.task.id),
  exactAlarms: async () => !(await exactAlarmsAllowed()),
  batterySaver: () => notifee.isBatteryOptimizationEnabled(),
};

const ANDROID_PAGES: Record<Obstacle | 'notifications', () => Promise<void>> = {
  notifications: () => notifee.openNotificationSettings(),
  timerChannel: () => notifee.openNotificationSettings(CHANNELS.timer.id),
  taskChannel: () => notifee.openNotificationSettings(CHANNELS.task.id),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  batterySaver: () => notifee.openBatteryOptimizationSettings(),
};

export function createNotifeeAccess(preferences: Preferences): ReminderAccess {
  async function permissionState(): Promise<PermissionState> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android reports "denied" before it was ever asked.
    return Platform.OS === 'android' && !(await preferences.get(ASKED_KEY, z.boolean()))
      ? 'unasked'
      : 'denied';
  }

  return {
    permissionState,
    async requestPermission() {
      await notifee.requestPermission();
      await preferences.set(ASKED_KEY, true);
      return permissionState();
    },
    async obstacles() {
      const names = Object.keys(CHECKS) as Obstacle[];
      const found = await Promise.all(names.map(name => CHECKS[name]()));
      return names.filter((_name, index) => found[index]);
    },
    // Notifee's own links do nothing on iOS.
    openSettings: page => (Platform.OS === 'ios' ? Linking.openSettings() : ANDROID_PAGES[page]()),
  };
}
