import { Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Coastline } from '../../ui/Coastline';
import { PageTitle } from '../../ui/PageTitle';
import { CityLogo } from '../city/CityLogo';
import classes from './GuestLayout.module.css';

interface GuestLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The layout of sign-in and of password reset. */
export function GuestLayout({ title, description, children }: GuestLayoutProps): ReactElement {
  return (
    <div className={classes.page}>
      <PageTitle title={title} />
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
            <Title order={1}>{title}</Title>
            <Text c="dimmed" size="lg" mt="xs">
              {description}
            </Text>
          </div>
          {children}
        </Stack>
      </main>
    </div>
  );
}
