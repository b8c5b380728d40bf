import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components';

// Under a card, a screen gets `display: none`. Its list's rows would then measure nothing, and all be drawn.
export const sceneOptions: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** A screen behind another keeps its layout, but neither the keyboard nor a screen reader reaches it. */
export function Scene(props: ComponentProps<typeof ErrorBoundary>) {
  return (
    <View style={[styles.scene, !useIsFocused() && styles.behind]}>
      <ErrorBoundary {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });
