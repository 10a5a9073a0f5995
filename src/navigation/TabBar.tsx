import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsExportOverdue } from '../features/backup/useIsExportOverdue';
import type { TabRoutes } from '../features/routes';
import { useStores } from '../stores/stores';
import { AppText } from '../ui/components/AppText';
import { Dot } from '../ui/components/Dot';
import { Icon, type IconName } from '../ui/components/Icon';
import { Touchable } from '../ui/components/Touchable';
import { layout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { radius, space } from '../ui/tokens';

const ICONS: Record<keyof TabRoutes, [on: IconName, off: IconName]> = {
  Home: ['home-variant', 'home-variant-outline'],
  Calendar: ['calendar-month', 'calendar-month-outline'],
  Insights: ['chart-box', 'chart-box-outline'],
  Settings: ['cog', 'cog-outline'],
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  selected: boolean;
  showsBadge: boolean;
}

const Tab = memo(function Tab({
  name,
  selected,
  showsBadge,
  navigation,
}: TabProps): ReactNode {
  const { viewStore } = useStores();
  const { colors } = useTheme();
  const color = selected ? 'tabOn' : 'tabOff';
  return (
    <Touchable
      // iOS has no accessibility trait for the role "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      aria-label={showsBadge ? `${name}, backup due` : name}
      onPress={() =>
        selected ? viewStore.resetScroll() : navigation.navigate(name)
      }
      style={styles.tab}
    >
      <Icon name={ICONS[name][selected ? 0 : 1]} color={color} />
      <AppText variant="tab" color={color}>
        {name}
      </AppText>
      {showsBadge && (
        <View style={styles.badge}>
          <Dot color={colors.gold} />
        </View>
      )}
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { fill, stroke } = useTheme();
  const isBackupDue = useIsExportOverdue();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[
        styles.bar,
        fill.card,
        stroke.line,
        { paddingBottom: Math.max(insets.bottom, space.xs) },
      ]}
      onLayout={({ nativeEvent }) => {
        // A browser reports no height while another screen is on top.
        if (nativeEvent.layout.height > 0)
          reportHeight?.(nativeEvent.layout.height);
      }}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            selected={index === state.index}
            showsBadge={isBackupDue && route.name === 'Settings'}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -1,
    paddingTop: space.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.sm },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', gap: 3 },
});
