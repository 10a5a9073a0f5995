import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  /** How the screen is left. A tab has no way out and a larger title. */
  exit?: 'Back' | 'Close';
  trailing?: ReactNode;
}

export function TitleBar({ title, exit, trailing }: TitleBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={[layout.column, layout.spread, styles.bar]}>
      <View style={styles.lead}>
        {exit && (
          <IconButton
            icon={exit === 'Back' ? 'chevron-left' : 'close'}
            label={exit}
            onPress={() => navigation.goBack()}
            style={styles.exit}
          />
        )}
        <AppText
          role="heading"
          variant={exit ? 'heading' : 'title'}
          style={layout.shrink}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.field, paddingBottom: 2 },
  lead: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  exit: { marginLeft: -space.sm },
});
