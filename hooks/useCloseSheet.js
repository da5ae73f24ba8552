import { useNavigation } from '@react-navigation/native';

/** Closes this sheet. Once it has gone, a second call must not close the screen behind it. */
export function useCloseSheet() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
