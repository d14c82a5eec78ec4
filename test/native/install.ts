// Libraries look up their native modules as they load, so Jest installs the fakes before any test.
import './datePicker';
import './documentPicker';
import './fileAccess';
import './notifee';
