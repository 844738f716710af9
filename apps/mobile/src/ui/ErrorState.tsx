import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/useIsOnline';
import { translateError } from '../i18n/errorMessages';
import { Button } from './Button';
import { HaloIcon } from './HaloIcon';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  /** What failed. */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StateMessage
      isCentered
      illustration={<HaloIcon icon={isOnline ? PlugsIcon : CloudSlashIcon} tone="warning" />}
      title={title}
      message={isOnline ? translateError(t, error) : t('common.noInternet')}
    >
      <Button variant="secondary" icon={ArrowClockwiseIcon} label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}
