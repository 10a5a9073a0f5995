import { name as appName } from '../../app.json';
import { createPhone } from '../device/fakes/phone';

export const SAFE_AREA_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

let testingLibrary = null;

async function terminateApp() {
  await testingLibrary?.cleanupAsync();
  testingLibrary = null;
  await flushImmediates();
  jest.useRealTimers();
}

afterEach(terminateApp);

function flushImmediates() {
  return new Promise(resolve => setImmediate(resolve));
}

function loadRootComponent() {
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([registeredName]) => registeredName === appName,
  );
  return getComponent();
}

function createDriver(phone) {
  const { act, fireEvent, screen } = testingLibrary;

  async function runAction(action) {
    await act(async () => {
      await action();
      await flushImmediates();
    });
    // Effects of the resulting render make native calls of their own.
    await act(flushImmediates);
  }

  /** `name` may be followed by the control's value. The last match is the topmost one. */
  function getControl(name) {
    return screen.getAllByLabelText(new RegExp(`^${name}(,|$)`)).at(-1);
  }

  return {
    phone,
    screen,
    getControl,
    async press(...names) {
      for (const name of names)
        await runAction(() => fireEvent.press(getControl(name)));
    },
    typeText: (name, text) =>
      runAction(() => fireEvent.changeText(getControl(name), text)),
    advanceTime: durationMs =>
      runAction(() => jest.advanceTimersByTimeAsync(durationMs)),
    /** Android sends Back to an open modal, and to `BackHandler` only when there is none. */
    pressBack() {
      const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
      return runAction(modal ? modal.props.onRequestClose : phone.pressBack);
    },
  };
}

/** Terminates the running app, if any, and starts index.js on `phone`. */
export async function launchApp(phone, { colorScheme = 'light' } = {}) {
  await terminateApp();
  phone.launch();
  // Loading the library resets the options of fake timers, so it is loaded first.
  testingLibrary = require('@testing-library/react-native/pure');
  jest.useFakeTimers({
    now: new Date('2027-01-07T20:00'),
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });

  const { Dimensions, useColorScheme } = require('react-native');
  const { initialWindowMetrics } = require('react-native-safe-area-context');
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  useColorScheme.mockReturnValue(colorScheme);
  initialWindowMetrics.insets = SAFE_AREA_INSETS;

  // JSX would use the React instance from before `phone.launch()` reset the modules.
  const root = require('react').createElement(loadRootComponent());
  await testingLibrary.renderAsync(root);
  await testingLibrary.act(flushImmediates);
  return createDriver(phone);
}

/** A new install on Home, with the job Bistro at 12.00 an hour. */
export async function launchOnboardedApp(os, launchOptions) {
  const app = await launchApp(createPhone(os), launchOptions);
  await app.typeText('Job name', 'Bistro');
  await app.typeText('Hourly rate', '12');
  await app.press('Get started');
  return app;
}

export const SHIFT_NOTE = 'Café patio 🎉';
export const SHIFT_NET = '$172.00';

export async function logShift(app) {
  await app.press('Add shift');
  await app.typeText('Cash tips', '40');
  await app.typeText('Card tips', '60');
  await app.typeText('Hours', '6');
  await app.typeText('Note', SHIFT_NOTE);
  await app.press('Save');
}

const SNAPSHOT_DELAY_MS = 3000;

/** Logs a shift on a new install and returns its phone once the snapshots are written. */
export async function createPhoneWithSnapshots(os) {
  const app = await launchOnboardedApp(os);
  await logShift(app);
  await app.advanceTime(SNAPSHOT_DELAY_MS);
  return app.phone;
}

/** The OS backup carries the snapshot files of `sourcePhone`, but not its database. */
export function createPhoneFromOsBackup(os, sourcePhone) {
  const phone = createPhone(os);
  const copiesDirectory = `${phone.disk.documents}/copies`;
  phone.disk.folders.add(copiesDirectory);
  for (const [path, bytes] of sourcePhone.disk.files) {
    if (path.startsWith(copiesDirectory)) phone.disk.files.set(path, bytes);
  }
  return phone;
}

export function getTotalNet(app) {
  return app.screen.getByTestId('total-net').props.children;
}
