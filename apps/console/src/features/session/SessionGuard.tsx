import { Center, Loader } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { OfficialContext } from './officialContext';
import { useSessionQuery } from './queries';
import { SignInPage } from './SignInPage';

/** Shows the sign-in page without changing the URL, so signing in opens the requested page. */
export function SessionGuard({ children }: PropsWithChildren): ReactElement {
  const { data: session, isPending, error, refetch } = useSessionQuery();

  if (isPending) {
    return (
      <Center h="100%" role="status" aria-label="Opening the console">
        <Loader />
      </Center>
    );
  }
  if (!session) return <ErrorState title="Can't open the console" error={error} onRetry={refetch} />;
  if (session.status !== 'signedIn') return <SignInPage hasSessionExpired={session.status === 'expired'} />;
  return <OfficialContext value={session.official}>{children}</OfficialContext>;
}
