import { Button, Group } from '@mantine/core';
import { CheckCircleIcon, ClockIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { Notice } from '../../ui/Notice';
import { GuestLayout } from './GuestLayout';
import { PasswordResetPage } from './PasswordResetPage';
import { SignInForm } from './SignInForm';

export function SignInPage({ hasSessionExpired }: { hasSessionExpired: boolean }): ReactElement {
  const [resetState, setResetState] = useState<'idle' | 'withoutCode' | 'withCode' | 'completed'>('idle');

  if (resetState === 'withoutCode' || resetState === 'withCode') {
    return (
      <PasswordResetPage
        hasInitialCode={resetState === 'withCode'}
        onComplete={() => setResetState('completed')}
        onCancel={() => setResetState('idle')}
      />
    );
  }
  return (
    <GuestLayout title="Sign in" description="For city officials. Residents use the phone app.">
      {resetState === 'completed' && (
        <Notice tone="success" icon={CheckCircleIcon} title="Password saved">
          Sign in with your new password.
        </Notice>
      )}
      {resetState === 'idle' && hasSessionExpired && (
        <Notice tone="info" icon={ClockIcon} title="Your session has ended">
          Sign in again to return to the same page.
        </Notice>
      )}
      <SignInForm />
      <Group grow>
        <Button variant="subtle" onClick={() => setResetState('withoutCode')}>
          Forgot password?
        </Button>
        <Button variant="subtle" onClick={() => setResetState('withCode')}>
          I have a code
        </Button>
      </Group>
    </GuestLayout>
  );
}
