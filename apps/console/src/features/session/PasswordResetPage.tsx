import { RESET_CODE_TTL_MINUTES } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { GuestLayout } from './GuestLayout';
import { ResetPasswordForm } from './ResetPasswordForm';

interface PasswordResetPageProps {
  /** Whether the official already has a code, such as that of an invitation. */
  hasInitialCode: boolean;
  onComplete: () => void;
  onCancel: () => void;
}

export function PasswordResetPage({ hasInitialCode, onComplete, onCancel }: PasswordResetPageProps): ReactElement {
  const [{ email, hasCode }, setStep] = useState({ email: '', hasCode: hasInitialCode });
  const cancelButton = (
    <Button variant="subtle" onClick={onCancel}>
      Back to sign in
    </Button>
  );

  if (!hasCode) {
    return (
      <GuestLayout title="Forgot password" description="Get a code by email, then choose a new password.">
        <ForgotPasswordForm defaultEmail={email} onSuccess={(request) => setStep({ ...request, hasCode: true })} />
        {cancelButton}
      </GuestLayout>
    );
  }
  return (
    <GuestLayout
      title="Set your password"
      description={
        email === ''
          ? 'Enter the code from your invitation, or the latest one that you were sent.'
          : `If ${email} has an account, a code is on its way. It works for ${RESET_CODE_TTL_MINUTES} minutes.`
      }
    >
      <ResetPasswordForm email={email} onSuccess={onComplete} />
      <Group grow>
        {cancelButton}
        <Button variant="subtle" onClick={() => setStep({ email, hasCode: false })}>
          Get a new code
        </Button>
      </Group>
    </GuestLayout>
  );
}
