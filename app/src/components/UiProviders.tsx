import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { setLanguage, type Language } from '../locales';
import { fontFiles, MotionProvider, ThemeProvider, useTheme, type ThemeChoice } from '../theme';
import { DialogProvider } from './DialogProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { iconFont } from './Icon';
import { InputRoot } from './keyboard';
import { ToastHost } from './Toast';

void SplashScreen.preventAutoHideAsync();

const FONTS = { ...fontFiles, ...iconFont };

function SystemBars() {
  const { dark, colors } = useTheme();
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.page), [colors.page]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}

interface UiProvidersProps {
  theme: ThemeChoice;
  language: Language;
  children: ReactNode;
}

/** Everything that the kit needs above it. The splash stays until this is mounted and has its fonts. */
export function UiProviders({ theme, language, children }: UiProvidersProps) {
  const [loaded, failure] = useFonts(FONTS);
  // The system's fonts are better than no app.
  const ready = loaded || !!failure;
  useLayoutEffect(() => setLanguage(language), [language]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <InputRoot>
        <ThemeProvider choice={theme}>
          <MotionProvider>
            <SystemBars />
            <ErrorBoundary>
              <DialogProvider>{children}</DialogProvider>
            </ErrorBoundary>
            <ToastHost />
          </MotionProvider>
        </ThemeProvider>
      </InputRoot>
    </SafeAreaProvider>
  );
}
