import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/device/deviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
