import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius, space } from '../tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  const { fill } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, fill.shade0]}>
        <Icon name={icon} color="goldText" size={26} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="soft" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg, gap: space.field },
  badge: { alignSelf: 'center', padding: space.md, borderRadius: radius.pill },
  message: { marginBottom: space.xs },
});
