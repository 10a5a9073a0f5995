import moment from 'moment';
import { useCallback, useMemo, type ReactElement } from 'react';
import {
  Platform,
  PlatformColor,
  StyleSheet,
  Text,
  useColorScheme,
} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../services/services';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const SHEET_MARGIN = 10;

export function DatePicker({
  visible,
  mode,
  title,
  value,
  onClose,
  onPick,
}: DatePickerProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { bottom } = useSafeAreaInsets();
  const date = useMemo(() => toDate(mode, value), [mode, value]);
  const Header = useCallback(
    (): ReactElement => (
      <Text
        accessibilityRole="header"
        style={[styles.title, { color: PlatformColor('label') }]}
      >
        {title}
      </Text>
    ),
    [title],
  );

  function confirm(picked: Date): void {
    // Android opens the dialog again if the value changes while it is still visible.
    onClose();
    onPick(moment(picked).format(FORMATS[mode]));
  }

  return (
    <DateTimePickerModal
      isVisible={visible}
      mode={mode}
      date={date}
      display={Platform.OS === 'ios' && mode === 'date' ? 'inline' : undefined}
      isDarkModeEnabled={theme === 'dark'}
      themeVariant={theme}
      customHeaderIOS={Header}
      // The library finds the home bar from a fixed list of screen sizes.
      modalStyleIOS={{ marginBottom: Math.max(bottom, SHEET_MARGIN) }}
      pickerStyleIOS={styles.picker}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

/** Noon and mid-January keep clear of the hour that a clock change skips. */
function toDate(mode: DatePickerProps['mode'], value: string): Date {
  return mode === 'date'
    ? moment(value, FORMATS.date).hour(12).toDate()
    : moment(`01-15 ${value}`, `MM-DD ${FORMATS.time}`).toDate();
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 18,
    fontSize: 17,
    fontWeight: '600',
    textAlign: 'center',
  },
  picker: { alignItems: 'center' },
});
