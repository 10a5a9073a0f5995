import {
  createNavigationContainerRef,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EditorTarget } from '../core/editor/editing';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Recovery: undefined;
  Tabs: undefined;
  ShiftEditor: EditorTarget;
  Jobs: undefined;
  JobEditor: { jobId?: string };
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  Paychecks: { jobId?: string };
  Search: undefined;
  Goals: undefined;
  GoalEditor: { goalId?: string };
  Premium: undefined;
};

export const navigationRef = createNavigationContainerRef<StackRoutes>();

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
