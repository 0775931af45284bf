// Hermes has no crypto.getRandomValues, and React Native's URL is partial.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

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
