import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/Screen';
import { LargeHeader, ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { LanguageSwitch } from '../accounts/LanguageSwitch';
import { hasMissingDetails } from './missingDetails';
import { ProfileCard } from './ProfileCard';
import { ProfileMenu } from './ProfileMenu';
import { SignOutButton } from './SignOutButton';
import { CURRENT_USER_QUERY_KEY } from './useStoreUser';

/** A tab for citizens, and a pushed screen for officials. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const queryClient = useQueryClient();
  const isCitizen = user.role === 'citizen';
  const Header = isCitizen ? LargeHeader : ScreenHeader;

  return (
    <ScrollScreen
      header={<Header title={t('navigation.profile')} />}
      onRefresh={() => queryClient.refetchQueries({ queryKey: CURRENT_USER_QUERY_KEY })}
    >
      <ProfileCard user={user} />
      {isCitizen && hasMissingDetails(user) && (
        <Notice
          tone="warning"
          message={t(user.mobile === null ? 'profile.missingMobile' : 'profile.missingArea')}
          action={{ label: t('profile.add'), onPress: () => router.navigate('/edit-profile') }}
        />
      )}
      <Section title={t('common.language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('profile.account')}>
        <ProfileMenu isCitizen={isCitizen} />
      </Section>
      <SignOutButton />
    </ScrollScreen>
  );
}
