import type {TaskCompletion} from '../../model/entities';

export interface CareQueries {
  /** The latest completions of a batch's tasks, newest first. */
  latestCompletions(batchId: string, limit: number): Promise<TaskCompletion[]>;
}
