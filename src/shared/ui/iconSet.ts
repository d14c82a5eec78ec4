// The package's main file is an old build, which React warns about.
import { createIconSet } from 'react-native-vector-icons/index';

/** The icons in use, by their place in the font. The library's own table of 6,600 weighs 160 KB. */
export const GLYPHS = {
  'alert-circle-outline': 0xf05d6,
  'alert-outline': 0xf002a,
  'archive-outline': 0xf120e,
  'arrow-left': 0xf004d,
  'backup-restore': 0xf006f,
  'bell-outline': 0xf009c,
  calendar: 0xf00ed,
  'chart-bar': 0xf0128,
  'chart-donut': 0xf07af,
  check: 0xf012c,
  'check-all': 0xf012d,
  'chevron-down': 0xf0140,
  'chevron-right': 0xf0142,
  'chevron-up': 0xf0143,
  close: 0xf0156,
  'cog-outline': 0xf08bb,
  'database-alert-outline': 0xf1624,
  'database-off-outline': 0xf1631,
  factory: 0xf020f,
  leaf: 0xf032a,
  magnify: 0xf0349,
  'map-marker-outline': 0xf07d9,
  minus: 0xf0374,
  'notebook-outline': 0xf0ebf,
  'pencil-outline': 0xf0cb6,
  plus: 0xf0415,
  'plus-box-multiple-outline': 0xf1143,
  star: 0xf04ce,
  'star-outline': 0xf04d2,
  'swap-vertical': 0xf04e2,
  tab: 0xf04e9,
  'table-arrow-left': 0xf13bc,
  'table-arrow-right': 0xf13bd,
  'timeline-clock-outline': 0xf11fc,
  'trash-can-outline': 0xf0a7a,
  'tray-arrow-down': 0xf0120,
  undo: 0xf054c,
  update: 0xf06b0,
  'water-outline': 0xf0e0a,
  'water-plus-outline': 0xf150b,
};

/** Both bundlers also hand this to Paper, in place of the library's whole set. */
export default createIconSet(GLYPHS, 'Material Design Icons', 'MaterialCommunityIcons.ttf');
