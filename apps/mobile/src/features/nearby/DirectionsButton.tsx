import type { Poi } from '@civic/contract/phone';
import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useDirections } from '../location/useDirections';

export function DirectionsButton({ poi, hasText = false }: { poi: Poi; hasText?: boolean }): ReactElement {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const buttonProps = { icon: ArrowBendUpRightIcon, onPress: () => void openDirections(poi) };

  if (hasText) return <Button isCompact label={t('common.directions')} {...buttonProps} />;
  return <IconButton variant="tinted" label={t('nearby.directionsTo', { name: poi.name })} {...buttonProps} />;
}
