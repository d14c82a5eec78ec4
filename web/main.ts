import { deviceSettings } from '../src/services/device';

// Made first, so that SQLite starts in its worker while the screens' script is being compiled.
const launch = deviceSettings();
import('./mount').then(({ mount }) => mount(launch));
