import { deviceSettings } from '../src/services/device';
import { mount } from './mount';

mount(deviceSettings());
