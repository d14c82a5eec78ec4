import { createElement } from 'react';
import { AppRegistry, type RootTag } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { deviceSettings } from '../src/services/device';
import { openJournal } from '../src/services/journal/journal';
import type { Driver } from '../src/services/repository/sql';

export function mount(driver: Driver): void {
  const journal = openJournal(deviceSettings(driver));
  // A browser loads a font when it is first used, and by then the page may be offline.
  document.fonts.forEach(font => font.load());
  AppRegistry.registerComponent(name, () => () => createElement(App, { journal }));
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root') as unknown as RootTag,
    initialProps: {},
  });
}
