import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useDialog } from '../DialogProvider';

/**
 * Asks before a changed screen is left. Given `form.formState`, it lets the submit handler leave freely.
 * Given a boolean, call the function that it returns just before leaving after a save.
 */
export function useLeaveGuard(
  state: boolean | { isDirty: boolean; isSubmitting: boolean },
  onDiscard?: () => void,
) {
  const { confirmDiscard } = useDialog();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const { isDirty, isSubmitting } =
    typeof state === 'boolean' ? { isDirty: state, isSubmitting: false } : state;

  useEffect(() => {
    allowed.current = false;
  }, [isDirty]);
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (!allowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isDirty]);

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
