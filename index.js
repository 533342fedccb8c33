import { registerRootComponent } from 'expo';
import App from './App.js';
import { createDeviceServices } from './device/index.js';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
