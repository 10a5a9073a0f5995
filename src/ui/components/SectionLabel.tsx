import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { AppText } from './AppText';

interface Props {
  title: string;
  figure?: string;
}

export const SectionLabel = memo(function SectionLabel({
  title,
  figure,
}: Props): ReactNode {
  return (
    <View style={[layout.spread, styles.label]}>
      <AppText role="heading" aria-level={2} variant="eyebrow" color="soft">
        {title}
      </AppText>
      {figure ? (
        <AppText variant="strong" tabular>
          {figure}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({ label: { marginTop: space.xs } });
