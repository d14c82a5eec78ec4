import { NativeModules } from 'react-native';

// The native side of Android's date dialog.

export const androidCalendar = { choice: new Date() };

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = {
    open: async () => ({ action: 'dateSetAction', timestamp: androidCalendar.choice.getTime() }),
  };
}
