import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the screen. A repeated call does not pop the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
