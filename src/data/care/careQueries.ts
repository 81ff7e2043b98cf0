import type {CareTask, TaskCompletion} from './careTables';

export type DueTask = Omit<CareTask, 'intervalDays' | 'paused'> & {batchName: string};

export interface CareQueries {
  /** The unpaused tasks of batches that are not complete, soonest first. */
  soonestTasks(limit: number): Promise<DueTask[]>;
  /** The latest completions of a batch's tasks, newest first. */
  latestCompletions(batchId: string, limit: number): Promise<TaskCompletion[]>;
}
