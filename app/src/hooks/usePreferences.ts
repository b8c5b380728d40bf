import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { preferences, type Preferences, type State } from '../store';

const { chosen } = preferences.actions;

/** This device's theme and language, whoever is signed in. */
export function usePreferences() {
  const dispatch = useDispatch();
  const { theme, language } = useSelector((state: State) => state.preferences);
  return useMemo(
    () => ({
      theme,
      language,
      setTheme: (choice: Preferences['theme']) => void dispatch(chosen({ theme: choice })),
      setLanguage: (choice: Preferences['language']) => void dispatch(chosen({ language: choice })),
    }),
    [dispatch, theme, language],
  );
}
