// A browser brings the focused field into view and handles gestures by itself.
export { Fragment as InputRoot } from 'react';
export { ScrollView as FieldScrollView, View as RideKeyboard, View as AvoidKeyboard } from 'react-native';
