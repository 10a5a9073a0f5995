import { createElement, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/app/App';
import { createDeviceServices } from '../../src/device/deviceServices';

const services = createDeviceServices();

AppRegistry.registerComponent(
  name,
  () => (): ReactNode => createElement(App, { services }),
);
