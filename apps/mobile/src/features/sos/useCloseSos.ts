import { router } from 'expo-router';
import { useSession } from '../../session/useSession';
import { goBack } from '../../ui/goBack';

/** Returns a function that leaves an SOS screen. A revocation has removed the screens below it. */
export function useCloseSos(): () => void {
  return useSession().account ? goBack : () => router.dismissTo('/welcome');
}
