import {REMINDER_TABLES} from './planReminders';
import {rebuildReminders, type ReminderReport} from './rebuildReminders';
import type {Services} from '../services';

type RebuildListener = (report: Promise<ReminderReport>) => Promise<void>;

export interface ReminderKeeper {
  /** Never fails: how it went is the listeners' to show. */
  rebuild(): Promise<void>;
  onRebuild(listener: RebuildListener): void;
}

function createKeeper(services: Services): ReminderKeeper {
  const listeners: RebuildListener[] = [];
  async function rebuild(): Promise<void> {
    const report = rebuildReminders(services);
    await Promise.allSettled([report, ...listeners.map(tell => tell(report))]);
  }
  services.repository.onCommit(async changes => {
    if (REMINDER_TABLES.some(table => changes.has(table))) await rebuild();
  });
  return {rebuild, onRebuild: listener => listeners.push(listener)};
}

const keepers = new WeakMap<Services, ReminderKeeper>();

/**
 * From its first call on, the reminders follow each commit. The store and the background handler
 * share one keeper, so a change is followed once, whichever of them is running.
 */
export function reminderKeeper(services: Services): ReminderKeeper {
  const keeper = keepers.get(services) ?? createKeeper(services);
  keepers.set(services, keeper);
  return keeper;
}
