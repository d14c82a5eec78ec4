import type { TextInputProps } from 'react-native';

/** The props that have a text box select its text as it gets the focus, so that typing replaces it. */
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
