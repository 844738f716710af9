import { Loader, Popover, UnstyledButton } from '@mantine/core';
import { SignOutIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { useSignOutMutation } from './queries';

/** A failure shows in a popover, because the sidebar is too narrow for a notice. */
export function SignOutButton({ className }: { className: string | undefined }): ReactElement {
  const mutation = useSignOutMutation();

  return (
    <Popover
      opened={mutation.isError}
      onDismiss={mutation.reset}
      position="top-start"
      width={300}
      shadow="md"
      withRoles={false}
    >
      <Popover.Target>
        <UnstyledButton className={className} disabled={mutation.isPending} onClick={() => mutation.mutate()}>
          {mutation.isPending ? <Loader size={20} color="currentColor" /> : <SignOutIcon size={20} />}
          Sign out
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown p={0}>
        <Notice tone="danger" title="Can't sign out">
          You are still signed in. Try again.
        </Notice>
      </Popover.Dropdown>
    </Popover>
  );
}
