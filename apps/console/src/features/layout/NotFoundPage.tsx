import { Button } from '@mantine/core';
import { SignpostIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../ui/EmptyState';
import { PageTitle } from '../../ui/PageTitle';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState
      icon={SignpostIcon}
      headingLevel={1}
      title="Page not found"
      message="The address may be mistyped, or the page may have moved."
    >
      <PageTitle title="Page not found" />
      <Button component={Link} to="/complaints">
        Go to complaints
      </Button>
    </EmptyState>
  );
}
