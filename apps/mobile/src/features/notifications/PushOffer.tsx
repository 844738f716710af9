import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useAccount } from '../../session/useSession';
import { OfferCard } from '../offers/OfferCard';
import { usePushPermission } from './usePushPermission';

/** For screens with a complaint or task that can cause notifications. Hidden if the permission is `blocked`. */
export function PushOffer({ style }: { style?: ViewStyle }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const { state, enableAction } = usePushPermission();
  if (!enableAction || state === 'blocked') return null;

  return (
    <OfferCard
      dismissalKey="isPushOfferDismissed"
      icon={BellIcon}
      tone="warning"
      title={t(`notifications.offers.${role}.title`)}
      description={t(`notifications.offers.${role}.message`)}
      action={enableAction}
      style={style}
    />
  );
}
