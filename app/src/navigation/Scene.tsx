import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export { ErrorBoundary as Scene } from '../components';

export const sceneOptions: NativeStackNavigationOptions = { presentation: 'card' };
