import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { createBackupText, createPicker } from '../support/backupText';
import { aBook, aShift, dailyShifts } from '../support/records';
import { press, pressEach, renderApp } from '../support/renderApp';

const { announceForAccessibility, isReduceMotionEnabled } = AccessibilityInfo;
const book = aBook({ shifts: [aShift({ date: '2026-12-30' })] });

beforeEach(() => announceForAccessibility.mockClear());

test.each([
  { name: 'Home', path: ['Month'], expected: 'December 2026, $167.00' },
  {
    name: 'Calendar',
    path: ['Calendar'],
    expected: 'December 2026, $167.00 net · 1 shift · 6\u00A0h',
  },
  {
    name: 'Paychecks',
    path: [/^Settings/, /^Paychecks/],
    expected: 'Dec 1 – 31, 2026',
  },
])('Previous announces the new period on $name', async ({ path, expected }) => {
  await renderApp({ book });
  await pressEach(...path, 'Previous');
  expect(announceForAccessibility.mock.calls).toEqual([[expected]]);
});

test('Save announces only its toast', async () => {
  await renderApp({ book });
  await pressEach('Add shift', '5', 'Save');
  expect(announceForAccessibility.mock.calls).toEqual([['Shift saved']]);
});

test('choosing a restore mode announces its effect', async () => {
  const backupText = createBackupText(aBook({ shifts: dailyShifts(5) }));
  await renderApp({ book, picker: createPicker(backupText) });
  await pressEach(
    /^Settings/,
    /^Backup & Export/,
    /^Restore from backup/,
    'Replace',
  );
  expect(announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Replaces your 1 shift with 5'),
  );
});

test.each([
  [false, 'fade'],
  [true, 'none'],
])(
  'with reduce motion %s, the animation of a sheet is %s',
  async (isEnabled, expected) => {
    isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);
    await renderApp({ book });
    await press(/^Job filter/);
    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(expected);
  },
);
