import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Card, useCardWidth } from './Card';

interface Props {
  eyebrow: string;
  figure: string;
  caption: string;
  testID?: string;
}

/** One big figure on near-black. */
export function HeroCard({
  eyebrow,
  figure,
  caption,
  testID,
}: Props): ReactNode {
  const { fill, stroke, dark } = useTheme();
  return (
    <Card style={[styles.card, fill.hero, !dark && stroke.hero]}>
      <AppText variant="eyebrow" color="heroSoft">
        {eyebrow}
      </AppText>
      <AppText
        testID={testID}
        variant="display"
        color="heroGold"
        fitWidth={useCardWidth()}
      >
        {figure}
      </AppText>
      <AppText variant="caption" color="heroSoft">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
