import { useNavigation } from 'expo-router';

/**
 * For navigation after an asynchronous step: `router` acts on the top screen, which may no longer be the caller's.
 * The callback runs at once if the caller's screen has focus, else when it regains focus, and never if it has closed.
 */
export function useRunWhenFocused(): (callback: () => void) => void {
  const navigation = useNavigation();
  return (callback) => {
    if (navigation.isFocused()) return callback();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      callback();
    });
  };
}
