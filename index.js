// Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';

import './global.css';

import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {createNativeServices} from '@/native/createNativeServices';

import {name as appName} from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
