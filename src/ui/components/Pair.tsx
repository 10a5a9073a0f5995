import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../layout';
import { useTheme, useViewport } from '../theme';

const NARROWEST_SIDE_BY_SIDE = 260;

/** Two fields or buttons side by side, or one above the other when large text needs the room. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useTheme();
  if (useViewport().contentWidth / fontScale < NARROWEST_SIDE_BY_SIDE)
    return <View style={layout.stack}>{children}</View>;
  return (
    <View style={layout.row}>
      {Children.map(children, child => (
        <View style={layout.fill}>{child}</View>
      ))}
    </View>
  );
}
