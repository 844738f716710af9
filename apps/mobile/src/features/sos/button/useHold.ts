import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../../device/deviceServices';

export const HOLD_DURATION_MS = 2_000;
const HAPTIC_INTERVAL_MS = 500;
const EXPLANATION_DURATION_MS = 4_000;

interface Hold {
  /** `releasedEarly` lasts for EXPLANATION_DURATION_MS. */
  holdState: 'idle' | 'holding' | 'releasedEarly';
  startHold: () => void;
  endHold: () => void;
}

/** Times a hold from press-in to press-out. Pressable's own long press ends after 10 dp of movement. */
export function useHold(onComplete: () => void): Hold {
  const { system } = useDeviceServices();
  const [holdState, setHoldState] = useState<Hold['holdState']>('idle');

  const completeHold = useEffectEvent(() => {
    setHoldState('idle');
    system.playHaptic('warning');
    onComplete();
  });

  useEffect(() => {
    if (holdState !== 'holding') return;
    system.playHaptic('tick');
    const hapticTimer = setInterval(() => system.playHaptic('tick'), HAPTIC_INTERVAL_MS);
    const holdTimer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(hapticTimer);
      clearTimeout(holdTimer);
    };
  }, [holdState, system]);

  useEffect(() => {
    if (holdState !== 'releasedEarly') return;
    const timer = setTimeout(() => setHoldState('idle'), EXPLANATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [holdState]);

  return {
    holdState,
    startHold: () => setHoldState('holding'),
    endHold: () => setHoldState((state) => (state === 'holding' ? 'releasedEarly' : state)),
  };
}
