import { registerRootComponent } from 'expo';
import App from './src/App';
import { assemble } from './src/assemble';
import { startWebApp } from './src/pwa/webApp';
import { deviceServices } from './src/services/deviceServices';

const assembled = assemble(deviceServices);
const services = { ...assembled, webApp: startWebApp(assembled) };

registerRootComponent(() => <App services={services} />);
