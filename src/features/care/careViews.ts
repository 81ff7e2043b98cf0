import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {isActive, soonestFirst} from '../../data/care/careRules';
import {currentRows} from '../../app/holdTable';
import {useAppSelector} from '../../app/hooks';
import {liveQuery, queries} from '../../app/queries';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';
import type {Batch, CareTask} from '../../model/entities';
import type {Changes} from '../../data/database/types';

const careSlice = createSlice({
  name: 'tasks',
  initialState: [] as CareTask[],
  reducers: {tasksLoaded: (_tasks, {payload}: PayloadAction<CareTask[]>) => payload},
});

export const tasksReducer = careSlice.reducer;

/** Soonest first. */
const selectTasks = (state: RootState): CareTask[] => state.tasks;

export function useTasks(batchId: string): CareTask[] {
  return useAppSelector(
    state => selectTasks(state).filter(task => task.batchId === batchId),
    shallowEqual,
  );
}

export function useNextTask(batch: Batch): CareTask | undefined {
  return useAppSelector(state =>
    selectTasks(state).find(task => task.batchId === batch.id && isActive(task, batch)),
  );
}

export const loadTasks =
  (changes?: Changes): AppThunk<Promise<void>> =>
  async (dispatch, getState, {repository}) => {
    const tasks = await currentRows(repository, 'careTasks', changes, () =>
      selectTasks(getState()),
    );
    dispatch(careSlice.actions.tasksLoaded(tasks.sort(soonestFirst)));
  };

export const {useCompletionsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    completions: build.query(
      liveQuery(['taskCompletions'], (db, {batchId, limit}: {batchId: string; limit: number}) =>
        db.latestCompletions(batchId, limit),
      ),
    ),
  }),
});
