import 'react-native-get-random-values';

import React from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
