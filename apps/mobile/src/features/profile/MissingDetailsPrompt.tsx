import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import * as z from 'zod';
import { useAccount } from '../../session/useSession';
import { hasMissingDetails } from './missingDetails';

const HAS_PROMPTED_KEY = 'hasPromptedForDetails';

/** Asks for missing details once after sign-in, and only over Home, so that no later launch and no SOS is delayed. */
export function MissingDetailsPrompt(): null {
  const { user, userStorage } = useAccount();
  const hasPromptedRef = useRef(false);
  const canPrompt = usePathname() === '/' && hasMissingDetails(user);

  useEffect(() => {
    if (!canPrompt || hasPromptedRef.current || userStorage.getValue(HAS_PROMPTED_KEY, z.boolean())) return;
    hasPromptedRef.current = true;
    router.push('/complete-profile');
    // If the phone's storage is full, the next launch asks again.
    userStorage.setValue(HAS_PROMPTED_KEY, true).catch(() => undefined);
  }, [canPrompt, userStorage]);
  return null;
}
