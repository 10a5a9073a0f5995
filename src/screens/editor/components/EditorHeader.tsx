import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { usePicker } from '../../../features/dates/usePicker';
import { useToday, useView } from '../../../stores/stores';
import { Chip } from '../../../ui/components/Chip';
import { TitleBar } from '../../../ui/components/TitleBar';
import { layout } from '../../../ui/layout';
import { useEditForm, useEditing } from '../hooks/editorContext';

export function EditorHeader(): ReactNode {
  const editForm = useEditForm();
  const [picker, openPicker] = usePicker();
  const date = useEditing(({ form }) => form.date);
  const isNew = useEditing(({ stored }) => !stored);
  const today = useToday();
  const lastNight = useView(view => view.workingDay === date && date !== today);
  const setDate = (day: Day): void =>
    editForm(form => ({ ...form, date: day }));
  const written =
    date === today
      ? `Today, ${formatDay(date, 'short')}`
      : formatDay(date, 'weekday', today);
  return (
    <>
      <TitleBar
        exit="Close"
        title={isNew ? 'New shift' : 'Edit shift'}
        trailing={
          <View style={[layout.wrap, layout.shrink]}>
            <Chip
              icon={lastNight ? 'weather-night' : 'calendar-blank-outline'}
              label={lastNight ? 'Last night' : written}
              aria-label={`Date, ${lastNight ? 'Last night, ' : ''}${written}`}
              onPress={() =>
                openPicker({
                  mode: 'date',
                  title: 'Date',
                  value: date,
                  onPick: setDate,
                })
              }
            />
            {lastNight && isNew && (
              <Chip tone="gold" label="Today" onPress={() => setDate(today)} />
            )}
          </View>
        }
      />
      {picker}
    </>
  );
}
