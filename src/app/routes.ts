import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type BatchSection = 'Make' | 'Aging' | 'Tasks' | 'Tasting';

/** Each screen's parameters. A feature declares its own beside its list of screens. */
export interface RouteParams {
  Home: undefined;
  /** `screen` chooses the section. */
  BatchDetail: {batchId: string; screen?: BatchSection};
}

export type Routes = {[Name in keyof RouteParams]: RouteParams[Name]};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;
