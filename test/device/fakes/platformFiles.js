import { existsSync } from 'node:fs';
import { join } from 'node:path';

const MODULES = join(__dirname, '../../../node_modules');
const PICKER = `${MODULES}/@react-native-community/datetimepicker/src`;

const TWINS = [
  `${MODULES}/react-native/Libraries/Utilities/Platform`,
  `${MODULES}/react-native/Libraries/Utilities/BackHandler`,
  `${MODULES}/react-native-modal-datetime-picker/src/DateTimePickerModal`,
  `${PICKER}/datetimepicker`,
  `${PICKER}/picker`,
];

const ANDROID_ONLY = [
  `${PICKER}/DateTimePickerAndroid`,
  `${PICKER}/datepicker`,
  `${PICKER}/timepicker`,
];

/** Jest always resolves as iOS. For the files that matter here, this picks what Metro would. */
export function selectPlatformFiles(os) {
  for (const path of TWINS) {
    jest.doMock(`${path}.ios.js`, () => jest.requireActual(`${path}.${os}.js`));
  }
  for (const path of ANDROID_ONLY) {
    jest.doMock(path, () => jest.requireActual(`${path}.android.js`), {
      virtual: !existsSync(`${path}.js`),
    });
  }
}
