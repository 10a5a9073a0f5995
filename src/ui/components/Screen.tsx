import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { ToastSpace } from '../toast/ToastSpace';
import { radius, space, type ColorName } from '../tokens';

/** Something that every screen shows above its footer for as long as it lasts. */
export const NoticeContext = createContext<ReactNode>(null);

interface Props {
  /** The colours behind the status bar and the home bar. */
  top?: ColorName;
  bottom?: ColorName;
  floatingLeft?: ReactNode;
  floatingRight?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

export function Screen({
  top = 'page',
  bottom = 'page',
  floatingLeft,
  floatingRight,
  footer,
  children,
}: Props): ReactNode {
  const { fill, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const notice = useContext(NoticeContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, fill.page]}>
      <View style={[fill[top], { height: insets.top }]} />
      <View style={layout.fill}>
        <View style={layout.fill}>
          {children}
          {floatingLeft ? (
            <View style={[layout.column, styles.floating]}>{floatingLeft}</View>
          ) : null}
        </View>
        <ToastSpace
          bottom={footerHeight + (tabBarHeight ?? 0)}
          besideButton={Boolean(floatingRight)}
        />
        {floatingRight ? (
          <View style={[layout.column, styles.floating, styles.right]}>
            {floatingRight}
          </View>
        ) : null}
      </View>
      <View
        style={[
          fill[bottom],
          tabBarHeight === undefined && { paddingBottom: insets.bottom },
          bottom === 'hero' && styles.dock,
        ]}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <WhileFocused>
          <StatusBar
            barStyle={dark || top === 'hero' ? 'light-content' : 'dark-content'}
          />
          {notice}
        </WhileFocused>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: space.sm,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  right: { justifyContent: 'flex-end' },
  dock: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    overflow: 'hidden',
  },
});
