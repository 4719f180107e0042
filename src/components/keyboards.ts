import { Platform, type KeyboardTypeOptions } from 'react-native';

/** A keyboard with digits and a minus sign. The numeric one on iOS has no minus. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
