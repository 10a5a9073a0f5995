import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { space } from '../../ui/tokens';
import { useStackNavigation } from '../routes';

export function PremiumLock(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon="lock-outline"
        title="Insights are part of Premium"
        detail="Compare your days and jobs, see where the month is heading, set goals and print the year."
      />
      <Button
        label="See Premium"
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
});
