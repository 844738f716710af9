import { Stack, Text, Title } from '@mantine/core';
import { ClockIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Coastline } from '../../ui/Coastline';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { CityLogo } from '../city/CityLogo';
import { SignInForm } from './SignInForm';
import classes from './SignInPage.module.css';

export function SignInPage({ hasSessionExpired }: { hasSessionExpired: boolean }): ReactElement {
  return (
    <div className={classes.page}>
      <PageTitle title="Sign in" />
      <header className={classes.hero}>
        <div className={classes.heroText}>
          <CityLogo />
          <div>
            <p className={classes.headline}>
              Every complaint,
              <br />
              seen through
            </p>
            <p className={classes.tagline}>
              Assign what residents report, follow the work and tell them when it is done.
            </p>
          </div>
        </div>
        <Coastline />
      </header>
      <main className={classes.main}>
        <Stack gap="xl" w="100%" maw={380}>
          <div>
            <Title order={1}>Sign in</Title>
            <Text c="dimmed" size="lg" mt="xs">
              For city officials. Residents use the phone app.
            </Text>
          </div>
          {hasSessionExpired && (
            <Notice tone="info" icon={ClockIcon} title="Your session has ended">
              Sign in again to return to the same page.
            </Notice>
          )}
          <SignInForm />
        </Stack>
      </main>
    </div>
  );
}
