import { useNavigation } from '@react-navigation/native';
import { activeEntitlement } from './services/activeEntitlement';

/** Gives a check for Pro that shows a free user the Paywall, and answers once they are back from it. */
export function useProGate(): () => Promise<boolean> {
  const navigation = useNavigation();

  return async () => {
    if (await activeEntitlement()) return true;
    await new Promise<void>((resolve) => {
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        resolve();
      });
      navigation.navigate('Paywall');
    });
    return (await activeEntitlement()) !== null;
  };
}
