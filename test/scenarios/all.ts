import { acceptance } from './acceptance';
import { data } from './data';
import { drafts } from './drafts';
import { humidityScenarios } from './humidity';
import { inventory } from './inventory';
import { itemForm } from './itemForm';
import { mainJob } from './mainJob';
import { overviews } from './overviews';
import { reminders } from './reminders';
import { spreadsheetScenarios } from './spreadsheets';
import { tastings } from './tastings';
import { undoScenarios } from './undo';

export const SCENARIOS = {
  'Acceptance checks': acceptance,
  'The main job': mainJob,
  Inventory: inventory,
  'The item form': itemForm,
  Tastings: tastings,
  Drafts: drafts,
  Undo: undoScenarios,
  Spreadsheets: spreadsheetScenarios,
  Humidity: humidityScenarios,
  Reminders: reminders,
  'Timeline, Compare years and Insights': overviews,
  'Backup and deletion': data,
};
