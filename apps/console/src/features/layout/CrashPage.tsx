import { Button } from '@mantine/core';
import { WarningIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { PageTitle } from '../../ui/PageTitle';

export function CrashPage(): ReactElement {
  return (
    <EmptyState
      icon={WarningIcon}
      tone="danger"
      headingLevel={1}
      title="This page stopped working"
      message="Everything you saved is safe. Reload to continue."
    >
      <PageTitle title="Error" />
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </EmptyState>
  );
}
