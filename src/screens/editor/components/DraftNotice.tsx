import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../core/dates/formatDay';
import { useToday } from '../../../stores/stores';
import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { layout } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useEditor } from '../hooks/editorContext';

export function DraftNotice(): ReactNode {
  const { fill } = useTheme();
  const today = useToday();
  const [{ untouched, stored, form }] = useState(useEditor().getState);
  if (untouched) return null;
  return (
    <View style={[layout.row, styles.notice, fill.shade1]}>
      <Icon name="pencil-outline" size={18} />
      <AppText variant="control" style={layout.fill}>
        {`Unsaved ${stored ? 'edit of' : 'shift for'} ${formatDay((stored ?? form).date, 'weekday', today)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm, borderRadius: radius.md },
});
