import {useAppSelector} from './hooks';
import type {RootState} from './rootReducer';
import type {Batch} from '../data/batches/batchTables';
import type {CareTask} from '../data/care/careTables';
import type {Recipe} from '../data/recipes/recipeTables';

/** Newest make first. */
export const selectBatches = (state: RootState): Batch[] => state.batches;

export function useBatch(id: string | undefined): Batch | undefined {
  return useAppSelector(state => selectBatches(state).find(batch => batch.id === id));
}

/** Soonest first. */
export const selectTasks = (state: RootState): CareTask[] => state.tasks;

/** By name. */
export const selectRecipes = (state: RootState): Recipe[] => state.recipes;

export function useRecipe(id: string | null | undefined): Recipe | undefined {
  return useAppSelector(state => selectRecipes(state).find(recipe => recipe.id === id));
}
