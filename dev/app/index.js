// The development app: the real one, with stand-ins handed in for billing and, when chosen, for GPS.
import App from '@pahiya/mobile-app/src/App';
import { assemble } from '@pahiya/mobile-app/src/assemble';
import { deviceServices } from '@pahiya/mobile-app/src/services/deviceServices';
import { registerRootComponent } from 'expo';
import { createDevBilling } from './devBilling';
import { withSimulatedDrive } from './simulatedDrive';

const services = assemble({
  ...deviceServices,
  billing: createDevBilling(deviceServices),
  location: withSimulatedDrive(deviceServices.location),
});

registerRootComponent(() => <App services={services} />);
