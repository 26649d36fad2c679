import { registerRootComponent } from 'expo';
import App from './src/App';
import { assemble } from './src/assemble';
import { deviceServices } from './src/services/deviceServices';

const services = assemble(deviceServices);

registerRootComponent(() => <App services={services} />);
