import { createPhone } from './fakes/phone';

const CASES = [
  [
    'date',
    '2027-03-14',
    'YYYY-MM-DD',
    new Date(2027, 0, 2, 23, 59),
    '2027-01-02',
  ],
  ['time', '02:30', 'HH:mm', new Date(2027, 0, 15, 17, 5), '17:05'],
];

let testing;

async function open(phone, props) {
  phone.launch();
  testing = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const { useColorScheme } = require('react-native');
  const { DatePicker } = require('../../src/device/DatePicker');
  useColorScheme.mockReturnValue('dark');
  const calls = [];
  const element = () =>
    createElement(DatePicker, {
      visible: true,
      title: 'Move to date',
      mode: 'date',
      value: '2027-03-14',
      onClose: () => calls.push('close'),
      onPick: value => calls.push(value),
      ...props,
    });
  const view = await testing.renderAsync(element());
  return { calls, view, rerender: () => view.rerenderAsync(element()) };
}

const formatted = (time, format) => require('moment')(time).format(format);

beforeEach(() => {
  // The day on which 02:30 doesn't exist in the United States.
  jest.useFakeTimers({ now: new Date(2027, 2, 14, 12) });
  // The modal library passes its companion a deprecated `onChange`.
  jest.spyOn(console, 'warn').mockImplementation(message => {
    expect(message).toContain('`onChange` is deprecated');
  });
});

afterEach(async () => {
  await testing.cleanupAsync();
  jest.useRealTimers();
});

describe('the date picker on iOS', () => {
  const wheel = view => view.UNSAFE_getByType('RNDateTimePicker');

  it.each(CASES)(
    'shows a %s, and closes before it reports the pick',
    async (mode, value, format, chosen, picked) => {
      const { calls, view } = await open(createPhone('ios'), { mode, value });
      expect(formatted(wheel(view).props.date, format)).toBe(value);
      testing.fireEvent(wheel(view), 'change', {
        nativeEvent: { timestamp: chosen.getTime() },
      });
      testing.fireEvent.press(view.getByLabelText('Confirm'));
      expect(calls).toEqual(['close', picked]);
    },
  );

  it('only closes on a cancel', async () => {
    const { calls, view } = await open(createPhone('ios'));
    testing.fireEvent.press(view.getByLabelText('Cancel'));
    expect(calls).toEqual(['close']);
  });

  it('shows a titled calendar in the system theme', async () => {
    const { view } = await open(createPhone('ios'));
    expect(view.getByRole('header').props.children).toBe('Move to date');
    expect(wheel(view).props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
    });
  });
});

describe('the date picker on Android', () => {
  const DIALOGS = { date: 'RNCDatePicker', time: 'RNCTimePicker' };

  it.each(CASES)(
    'shows a %s, and closes before it reports the pick',
    async (mode, value, format, chosen, picked) => {
      const phone = createPhone('android');
      const show = jest.spyOn(phone.native[DIALOGS[mode]], 'open');
      phone.user.date = chosen;
      const { calls } = await open(phone, { mode, value });
      expect(formatted(show.mock.lastCall[0].value, format)).toBe(value);
      expect(calls).toEqual(['close', picked]);
    },
  );

  it('only closes on a cancel', async () => {
    const phone = createPhone('android');
    phone.user.answer = 'cancel';
    expect((await open(phone)).calls).toEqual(['close']);
  });

  it('does not reset an open dialog when its screen renders again', async () => {
    const phone = createPhone('android');
    const show = jest.spyOn(phone.native.RNCDatePicker, 'open');
    phone.user.answer = 'wait';
    const { rerender } = await open(phone);
    jest.advanceTimersByTime(5000);
    await rerender();
    expect(show).toHaveBeenCalledTimes(1);
  });
});
