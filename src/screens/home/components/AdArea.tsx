import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { useBook, useIsPremium, useStores } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { TextButton } from '../../../ui/components/TextButton';
import { layout } from '../../../ui/layout';
import type { TouchActivity } from '../touchActivity';
import { AdBanner } from './AdBanner';

function AdConsentCard(): ReactNode {
  const { bookStore } = useStores();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="soft">
        One small banner here keeps Apronbook free. It never gets your records,
        and you can change this in Settings.
      </AppText>
      <View style={layout.spread}>
        <TextButton
          guardsDoubleTap
          label="No thanks"
          onPress={() => void bookStore.setAdsConsent(false)}
        />
        <TextButton
          guardsDoubleTap
          label="Allow ads"
          onPress={() => void bookStore.setAdsConsent(true)}
        />
      </View>
    </Card>
  );
}

export const AdArea = memo(function AdArea({
  touchActivity,
}: {
  touchActivity: TouchActivity;
}): ReactNode {
  const { AdSlot } = useServices();
  const isPremium = useIsPremium();
  const adsConsent = useBook(book => book.settings.adsConsent);
  const hasShifts = useBook(book => book.history.count > 0);

  if (!AdSlot || isPremium) return null;
  if (adsConsent === null && hasShifts) return <AdConsentCard />;
  return adsConsent ? (
    <AdBanner Slot={AdSlot} touchActivity={touchActivity} />
  ) : null;
});

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } });
