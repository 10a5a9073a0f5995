import { randomUUID } from 'node:crypto';
import { createDateDialogModule } from './dateDialogModule';
import { createDisk } from './disk';
import { createDocumentPickerModule } from './documentPickerModule';
import { createFileSystemModule } from './fileSystemModule';
import { selectPlatformFiles } from './platformFiles';
import { createPrintModule } from './printModule';
import {
  createActionSheetModule,
  createExpoSharingModule,
  createShareModule,
} from './shareModules';
import { createStorageModule } from './storageModule';
import { createUser } from './user';

export const PLATFORMS = ['ios', 'android'];

const PLATFORM_CONSTANTS = {
  isTesting: true,
  osVersion: '26.0',
  Version: 36,
  reactNativeVersion: { major: 0, minor: 86, patch: 3 },
};

/**
 * Fake native modules under the libraries' real JavaScript. Only expo-font and
 * expo-modules-core are replaced whole.
 *
 * `launch()` starts a new process on the same disk. It resets Jest's modules, so `require`
 * the app, React Native and `@testing-library/react-native/pure` after it.
 */
export function createPhone(os) {
  const disk = createDisk(os);
  const user = createUser();
  const fonts = {};
  const native = {
    ActionSheetManager: createActionSheetModule(disk, user),
    DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
    ExpoPrint: createPrintModule(disk),
    ExpoSharing: createExpoSharingModule(disk, user),
    PlatformConstants: { getConstants: () => PLATFORM_CONSTANTS },
    ReactNativeFs: createFileSystemModule(os, disk),
    RNAsyncStorage: createStorageModule(os, disk),
    RNCDatePicker: createDateDialogModule(user, 'dateSetAction'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: createDateDialogModule(user, 'timeSetAction'),
    RNDocumentPicker: createDocumentPickerModule(os, disk, user),
    ShareModule: createShareModule(user),
  };

  function launch() {
    jest.resetModules();
    selectPlatformFiles(os);
    jest.doMock('expo-modules-core', () => ({
      requireNativeModule: name => native[name],
      uuid: { v4: randomUUID },
    }));
    jest.doMock('expo-font', () => ({
      async loadAsync(families) {
        Object.assign(fonts, families);
      },
    }));
    Object.assign(require('react-native').NativeModules, native);
  }

  /** Android's Back. Returns whether the app handled it, instead of being left. */
  function pressBack() {
    const leaveApp = native.DeviceEventManager.invokeDefaultBackPressHandler;
    leaveApp.mockClear();
    require('react-native').DeviceEventEmitter.emit('hardwareBackPress');
    return leaveApp.mock.calls.length === 0;
  }

  return { disk, user, fonts, native, launch, pressBack };
}
