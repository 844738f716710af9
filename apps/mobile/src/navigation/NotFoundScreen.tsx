import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../session/useSession';
import { Button } from '../ui/Button';
import { HaloIcon } from '../ui/HaloIcon';
import { ScrollScreen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

const HOME_PATHS = { guest: '/welcome', citizen: '/', official: '/tasks' };

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homePath = HOME_PATHS[useSession().account?.user.role ?? 'guest'];
  return (
    <ScrollScreen>
      <StateMessage
        isCentered
        illustration={<HaloIcon icon={CompassIcon} tone="primary" />}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
      >
        <Button label={t('common.backToHome')} onPress={() => router.dismissTo(homePath)} />
      </StateMessage>
    </ScrollScreen>
  );
}
