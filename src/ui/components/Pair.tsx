import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../layout';
import { useIsCompact } from '../theme';

/** Two fields or buttons side by side, or stacked in a compact layout. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  if (useIsCompact()) return <View style={layout.stack}>{children}</View>;
  return (
    <View style={layout.row}>
      {Children.map(children, child => (
        <View style={layout.fill}>{child}</View>
      ))}
    </View>
  );
}
