import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement, type ReactNode } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/app/App';
import { createDeviceServices } from '../../src/device/deviceServices';
import type { Services } from '../../src/services/services';
import { createFakeAdSlot } from '../fakeAdSlot';
import { createFakeBilling } from '../fakeBilling';
import { AD_MODES, createSwitches, STORE_MODES } from '../switches';

const switches = createSwitches(createAsyncStorage('apronbook-dev'));
const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  billing: createFakeBilling(switches, deviceServices.clock),
  AdSlot: createFakeAdSlot(switches),
};

for (const storeMode of STORE_MODES)
  DevSettings.addMenuItem(`Store: ${storeMode}`, () =>
    switches.setState({ storeMode }),
  );
for (const adMode of AD_MODES)
  DevSettings.addMenuItem(`Ads: ${adMode}`, () =>
    switches.setState({ adMode }),
  );
DevSettings.addMenuItem('End the subscription', () =>
  switches.setState({ subscription: null }),
);

AppRegistry.registerComponent(
  name,
  () => (): ReactNode => createElement(App, { services }),
);
