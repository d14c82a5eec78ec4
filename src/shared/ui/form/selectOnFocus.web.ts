import type { TextInputProps } from 'react-native';

// react-native-web's `selectTextOnFocus` selects on a timer, and a quick first letter beats it.
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'onFocus'> = {
  onFocus: event => (event.target as unknown as HTMLInputElement).select(),
};
