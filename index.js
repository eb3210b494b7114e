import { AppRegistry } from 'react-native';
import App from './App.js';
import { name } from './app.json';
import { startPhoneServices } from './src/utils/state/phoneServices.js';
import { startServices } from './src/utils/state/services.js';

const services = startServices();
startPhoneServices(services.session);

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
