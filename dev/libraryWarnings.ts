/** Prefixes of the warnings about deprecated APIs that these libraries call with any props. */
export const LIBRARY_WARNINGS = [
  // react-native-draggable-flatlist 4.0.3
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
  // react-native-modal-datetime-picker 18.0.0
  'DateTimePicker: `onChange` is deprecated',
];
