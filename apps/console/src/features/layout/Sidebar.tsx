import { Loader, UnstyledButton } from '@mantine/core';
import { SignOutIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Notice } from '../../ui/Notice';
import { CityLogo } from '../city/CityLogo';
import { NotificationsMenu } from '../notifications/NotificationsMenu';
import { useOfficial } from '../session/officialContext';
import { useSignOutMutation } from '../session/queries';
import { getNavigationItems } from './navigation';
import classes from './Sidebar.module.css';

export function Sidebar(): ReactElement {
  const official = useOfficial();
  const signOutMutation = useSignOutMutation();

  return (
    <header className={classes.sidebar}>
      <div className={classes.logo}>
        <CityLogo />
      </div>
      <nav aria-label="Pages" className={classes.navigation}>
        {getNavigationItems(official).map(({ path, label, icon: ItemIcon, badge: ItemBadge }) => (
          <NavLink key={path} to={path} className={classes.item}>
            {({ isActive }) => (
              <>
                <ItemIcon size={20} weight={isActive ? 'fill' : 'regular'} />
                {label}
                {ItemBadge && <ItemBadge />}
              </>
            )}
          </NavLink>
        ))}
      </nav>
      <NotificationsMenu className={classes.item} />
      {signOutMutation.isError && (
        <Notice tone="danger" title="Can't sign out">
          You are still signed in. Try again.
        </Notice>
      )}
      <div className={classes.official}>
        <div className={classes.name}>{official.name}</div>
        {official.designation}
      </div>
      <UnstyledButton
        className={classes.item}
        disabled={signOutMutation.isPending}
        onClick={() => signOutMutation.mutate()}
      >
        {signOutMutation.isPending ? <Loader size={20} color="currentColor" /> : <SignOutIcon size={20} />}
        Sign out
      </UnstyledButton>
    </header>
  );
}
