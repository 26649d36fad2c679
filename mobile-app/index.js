/* global require */
import { registerRootComponent } from 'expo';
import { assemble } from './src/assemble';
import { startDownloads, startWebApp } from './src/pwa/webApp';
import { deviceServices } from './src/services/deviceServices';

startDownloads();
const assembled = assemble(deviceServices);
const services = { ...assembled, webApp: startWebApp(assembled) };

// Required last, so that a browser is already fetching the fonts and the rest of the app while this runs.
const App = require('./src/App').default;

registerRootComponent(() => <App services={services} />);
