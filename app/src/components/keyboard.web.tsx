import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser brings the focused field into view and handles gestures by itself.
export { Fragment as InputRoot } from 'react';
export { View as RideKeyboard, View as AvoidKeyboard } from 'react-native';

/** Takes the focus, so that the arrow keys scroll a page that holds no control. */
export function FieldScrollView(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
