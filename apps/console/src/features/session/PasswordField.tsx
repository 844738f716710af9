import { PasswordInput } from '@mantine/core';
import { EyeIcon, EyeSlashIcon } from '@phosphor-icons/react';
import type { ComponentProps, ReactElement } from 'react';

export function PasswordField(props: ComponentProps<typeof PasswordInput>): ReactElement {
  return (
    <PasswordInput
      size="lg"
      visibilityToggleFocusable
      visibilityToggleIcon={VisibilityIcon}
      visibilityToggleButtonProps={{ 'aria-label': 'Show password' }}
      errorProps={{ role: 'alert' }}
      {...props}
    />
  );
}

function VisibilityIcon({ reveal }: { reveal: boolean }): ReactElement {
  return reveal ? <EyeSlashIcon size={20} /> : <EyeIcon size={20} />;
}
