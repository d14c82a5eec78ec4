// A browser keeps the whole page above the keyboard.
export { View as AboveKeyboard } from 'react-native';
