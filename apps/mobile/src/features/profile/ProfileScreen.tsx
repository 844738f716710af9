import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { ScrollScreen } from '../../ui/Screen';
import { LargeHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { LanguageSwitch } from '../accounts/LanguageSwitch';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <ScrollScreen header={<LargeHeader title={t('navigation.profile')} />}>
      <ProfileCard user={user} />
      <Section title={t('common.language')}>
        <LanguageSwitch />
      </Section>
      <SignOutButton />
    </ScrollScreen>
  );
}
