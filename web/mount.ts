import { createElement } from 'react';
import { AppRegistry, type RootTag } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { LaunchSettings } from '../src/services/journal/launchSettings';

export function mount(launch: LaunchSettings): void {
  // A browser loads a font when it is first used, and by then the page may be offline.
  document.fonts.forEach(font => font.load());
  AppRegistry.registerComponent(name, () => () => createElement(App, { launch }));
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root') as unknown as RootTag,
    initialProps: {},
  });
}
