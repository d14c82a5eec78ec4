import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { deviceSettings } from './src/services/device';

// Made as this file loads: Notifee needs its handlers even when Android starts no screen.
const launch = deviceSettings();

AppRegistry.registerComponent(name, () => () => createElement(App, { launch }));
