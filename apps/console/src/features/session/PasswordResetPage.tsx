import { RESET_CODE_TTL_MINUTES } from '@civic/contract';
import { Button, Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { GuestLayout } from './GuestLayout';
import { ResetPasswordForm } from './ResetPasswordForm';

interface PasswordResetPageProps {
  onComplete: () => void;
  onCancel: () => void;
}

export function PasswordResetPage({ onComplete, onCancel }: PasswordResetPageProps): ReactElement {
  const [{ email, isCodeRequested }, setStep] = useState({ email: '', isCodeRequested: false });
  const cancelButton = (
    <Button variant="subtle" onClick={onCancel}>
      Back to sign in
    </Button>
  );

  if (!isCodeRequested) {
    return (
      <GuestLayout title="Forgot password" description="Get a code by email, then choose a new password.">
        <ForgotPasswordForm
          defaultEmail={email}
          onSuccess={(request) => setStep({ ...request, isCodeRequested: true })}
        />
        {cancelButton}
      </GuestLayout>
    );
  }
  return (
    <GuestLayout
      title="Reset password"
      description={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_TTL_MINUTES} minutes.`}
    >
      <ResetPasswordForm email={email} onSuccess={onComplete} />
      <Group grow>
        {cancelButton}
        <Button variant="subtle" onClick={() => setStep({ email, isCodeRequested: false })}>
          Get a new code
        </Button>
      </Group>
    </GuestLayout>
  );
}
