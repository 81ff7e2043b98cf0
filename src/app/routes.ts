import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {AgingRoutes} from '../features/aging/agingRoutes';

export type BatchSection = 'Make' | 'Aging' | 'Tasks' | 'Tasting';

export type Routes = AgingRoutes & {
  Home: undefined;
  Settings: undefined;
  Pro: undefined;
  Card: {batchId: string};
  BatchForm: {batchId?: string};
  /** `screen` chooses the section. */
  BatchDetail: {batchId: string; screen?: BatchSection};
  MakeLog: {batchId: string};
  Timer: {batchId: string};
  TaskForm: {batchId: string; taskId?: string};
  TastingForm: {batchId: string};
  RecipeForm: {recipeId?: string};
  RecipeDetail: {recipeId: string};
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;
