import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  memo,
  useContext,
  useState,
  type ReactNode,
} from 'react';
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

// Memoized because each render of `StatusBar` schedules a native status bar update.
const FocusedScreenStatus = memo(function FocusedScreenStatus({
  hasDarkTop,
}: {
  hasDarkTop: boolean;
}): ReactNode {
  const notice = useContext(NoticeContext);
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <>
      <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      {notice}
    </>
  );
});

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
        <FocusedScreenStatus hasDarkTop={dark || top === 'hero'} />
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
