import { useCallback, useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

type Request = Pick<DatePickerProps, 'mode' | 'title' | 'value' | 'onPick'>;

/** The platform's date or time picker: render the element, and call the function to open it. */
export function usePicker(): [
  picker: ReactNode,
  open: (request: Request) => void,
] {
  const { DatePicker } = useServices();
  const [request, setRequest] = useState<Request | null>(null);
  const [visible, setVisible] = useState(false);
  const open = useCallback((next: Request): void => {
    setRequest(next);
    setVisible(true);
  }, []);
  // It stays mounted once hidden, because iOS reports the pick only after its closing animation.
  return [
    request && (
      <DatePicker
        {...request}
        visible={visible}
        onClose={() => setVisible(false)}
      />
    ),
    open,
  ];
}
