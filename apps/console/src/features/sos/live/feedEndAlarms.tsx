import { hasPermission } from '@civic/contract';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactElement, useState } from 'react';
import { useSessionQuery } from '../../session/queries';
import { useRepeatingSound } from './useRepeatingSound';

/** Alerts the operator if the server ends the session: the sign-in page receives no alerts. */
export function SessionEndAlarm(): ReactElement | null {
  const { data: session } = useSessionQuery();
  const [wasOperator, setWasOperator] = useState(false);
  if (session?.status === 'signedIn') {
    const isOperator = hasPermission(session.official, 'handleSos');
    if (isOperator !== wasOperator) setWasOperator(isOperator);
  }
  return wasOperator && session?.status === 'expired' ? <AlarmUntilInput /> : null;
}

/** Alerts the operator if a rendering error has unmounted the alert feed. */
export function CrashAlarm(): ReactElement | null {
  const { data: session } = useSessionQuery();
  return session?.status === 'signedIn' && hasPermission(session.official, 'handleSos') ? <AlarmUntilInput /> : null;
}

function AlarmUntilInput(): null {
  const [hasInput, setHasInput] = useState(false);
  useWindowEvent('click', () => setHasInput(true));
  useWindowEvent('keydown', () => setHasInput(true));
  useRepeatingSound('connectionLost', !hasInput);
  return null;
}
