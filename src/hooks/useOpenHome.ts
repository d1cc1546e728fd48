import { useNavigation } from '@react-navigation/native';

/** The result replaces every open screen with Home. */
export function useOpenHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.reset({ routes: [{ name: 'Tabs' }] });
}
