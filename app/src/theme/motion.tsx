import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const nativeDriver = { useNativeDriver: Platform.OS !== 'web' };

// Nothing moves until the system has said that it may.
const ReducedMotionContext = createContext(true);

export function MotionProvider({ children }: { children: ReactNode }) {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={reduced}>{children}</ReducedMotionContext>;
}

export const useReducedMotion = () => useContext(ReducedMotionContext);
