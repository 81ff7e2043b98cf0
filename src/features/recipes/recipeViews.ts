import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {currentRows} from '../../app/holdTable';
import {useAppSelector} from '../../app/hooks';
import {liveQuery, queries} from '../../app/queries';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';
import type {Batch, Recipe, Tasting} from '../../model/entities';
import type {Changes, Database} from '../../data/database/types';

const recipesSlice = createSlice({
  name: 'recipes',
  initialState: [] as Recipe[],
  reducers: {recipesLoaded: (_recipes, {payload}: PayloadAction<Recipe[]>) => payload},
});

export const recipesReducer = recipesSlice.reducer;

/** By name. */
export const selectRecipes = (state: RootState): Recipe[] => state.recipes;

export function useRecipe(id: string | null | undefined): Recipe | undefined {
  return useAppSelector(state => selectRecipes(state).find(recipe => recipe.id === id));
}

export const loadRecipes =
  (changes?: Changes): AppThunk<Promise<void>> =>
  async (dispatch, getState, {repository}) => {
    const recipes = await currentRows(repository, 'recipes', changes, () =>
      selectRecipes(getState()),
    );
    const {compare} = new Intl.Collator();
    dispatch(recipesSlice.actions.recipesLoaded(recipes.sort((a, b) => compare(a.name, b.name))));
  };

export interface ComparedBatch {
  batch: Batch;
  tasting: Tasting | undefined;
  averageTempC: number | null;
}

/** Two queries, however many batches there are. */
async function readComparison(db: Database, batches: Batch[]): Promise<ComparedBatch[]> {
  const tastings = new Map((await db.tastings.find()).map(tasting => [tasting.batchId, tasting]));
  const averages = await db.entryAverages(batches.map(batch => batch.id));
  const temperatures = new Map(averages.map(({batchId, tempC}) => [batchId, tempC]));
  return batches.map(batch => ({
    batch,
    tasting: tastings.get(batch.id),
    averageTempC: temperatures.get(batch.id) ?? null,
  }));
}

export const {useComparisonQuery} = queries.injectEndpoints({
  endpoints: build => ({
    comparison: build.query(liveQuery(['tastings', 'agingEntries'], readComparison)),
  }),
});
