import fc from 'fast-check';

fc.configureGlobal({ seed: 20270107 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
