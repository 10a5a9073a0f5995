import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A 44-point control, which overlaps the card's padding. */
  children: ReactNode;
}

export function CardHeader({ title, children }: Props): ReactNode {
  return (
    <View style={[layout.row, styles.header]}>
      <AppText
        role="heading"
        aria-level={2}
        variant="strong"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -space.sm },
  title: { flex: 1, paddingVertical: space.sm },
});
