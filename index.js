import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { deviceSettings } from './src/services/device';
import { openJournal } from './src/services/journal/journal';

// Made as this file loads: Notifee needs its handlers even when Android starts no screen.
const launch = deviceSettings();

AppRegistry.registerComponent(name, () => {
  const journal = openJournal(launch);
  return () => createElement(App, { journal });
});
