// All that needs a spreadsheet library. Only load.ts imports this, and not before it is used.
export { ImportScreen } from './preview/ImportScreen';
export { readSpreadsheet } from './read/readSpreadsheet';
export { itemsCsv, tastingsCsv } from './writeCsv';
