import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Book } from '../core/book/book';
import { navigationRef, type StackRoutes } from '../features/routes';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { ShiftEditorScreen } from '../screens/editor/ShiftEditorScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { JobEditorScreen } from '../screens/jobs/JobEditorScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaychecksScreen } from '../screens/paychecks/PaychecksScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { useStores } from '../stores/stores';
import { useReduceMotion, useTheme } from '../ui/theme';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

type Stage = 'recovery' | 'onboarding' | 'main';

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

function reopenDraft({ draft }: Book): InitialState | undefined {
  return draft
    ? {
        routes: [
          { name: 'Tabs' },
          { name: 'ShiftEditor', params: { shiftId: draft.id } },
        ],
      }
    : undefined;
}

function StageNavigation({ stage }: { stage: Stage }): ReactNode {
  const { bookStore } = useStores();
  const { dark, colors } = useTheme();
  const [initialState] = useState(() => reopenDraft(bookStore.getState().book));
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [dark, colors],
  );
  const animation = useReduceMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={screenLayout}
      >
        {stage === 'recovery' && (
          <Stack.Screen name="Recovery" component={RecoveryScreen} />
        )}
        {stage === 'onboarding' && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
            <Stack.Screen name="Jobs" component={JobsScreen} />
            <Stack.Screen name="JobEditor" component={JobEditorScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Paychecks" component={PaychecksScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Goals" component={GoalsScreen} />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
          </>
        )}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function AppNavigation(): ReactNode {
  const stage = useStore(useStores().bookStore, ({ phase, book }): Stage => {
    if (phase === 'unreadable') return 'recovery';
    return book.install.onboarded ? 'main' : 'onboarding';
  });
  // Each stage starts with a history of its own, so Back never leads into a finished one.
  return <StageNavigation key={stage} stage={stage} />;
}
