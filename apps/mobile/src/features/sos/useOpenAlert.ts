import { router } from 'expo-router';
import { useSosAccount } from './useSos';

/** Returns a function that shows the alert `id` on the alert screen. */
export function useOpenAlert(): (id: string) => void {
  const { sosSender } = useSosAccount();
  return (id) => {
    void sosSender.selectAlert(id);
    router.navigate('/sos-alert');
  };
}
