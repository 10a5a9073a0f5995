import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this says otherwise. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  ...rest
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color="goldText" size={22} /> : leading}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="soft">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && rest.onPress ? (
        <Icon name="chevron-right" color="soft" size={22} />
      ) : (
        trailing
      )}
    </>
  );
  return rest.onPress ? (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      {...rest}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.field,
  },
});
