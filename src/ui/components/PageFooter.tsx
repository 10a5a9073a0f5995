import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';

export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.column, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: space.field, paddingVertical: space.sm },
});
