import { UnstyledButton } from '@mantine/core';
import { KeyIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { NavLink } from 'react-router';
import { CityLogo } from '../city/CityLogo';
import { NotificationsMenu } from '../notifications/NotificationsMenu';
import { ChangePasswordDialog } from '../session/ChangePasswordDialog';
import { useOfficial } from '../session/officialContext';
import { SignOutButton } from '../session/SignOutButton';
import { getNavigationItems } from './navigation';
import classes from './Sidebar.module.css';

export function Sidebar(): ReactElement {
  const official = useOfficial();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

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
      <div className={classes.official}>
        <div className={classes.name}>{official.name}</div>
        {official.designation}
      </div>
      <div className={classes.accountActions}>
        <SignOutButton className={classes.item} />
        <UnstyledButton
          aria-label="Change password"
          title="Change password"
          className={classes.item}
          onClick={() => setIsChangingPassword(true)}
        >
          <KeyIcon size={20} />
        </UnstyledButton>
      </div>
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </header>
  );
}
