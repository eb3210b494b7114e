import { AppRegistry } from 'react-native';
import App from './App.js';
import { name } from './app.json';
import { startServices } from './src/utils/state/services.js';

const services = startServices();
const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
