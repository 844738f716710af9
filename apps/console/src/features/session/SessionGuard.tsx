import { Center, Loader } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { Navigate } from 'react-router';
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
  if (session.status === 'signedIn') {
    return (
      <OfficialContext key={session.official.uid} value={session.official}>
        {children}
      </OfficialContext>
    );
  }
  return (
    <>
      {/* The next official gets their own start page, and the URL keeps no search for a citizen. */}
      {session.status === 'signedOut' && <Navigate to="/" replace />}
      <SignInPage hasSessionExpired={session.status === 'expired'} />
    </>
  );
}
