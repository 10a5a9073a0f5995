import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { TabRoutes } from '../features/routes';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Only the selected tab is drawn, so that saving a shift never pays to redraw three hidden ones. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const selected = useNavigationState(
    state => state.routes[state.index]?.key === key,
  );
  return selected ? <ScreenBoundary>{children}</ScreenBoundary> : null;
}

const OPTIONS = { headerShown: false };
const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);
const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <TabScene>{children}</TabScene>
);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={OPTIONS}
      tabBar={tabBar}
      screenLayout={screenLayout}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
