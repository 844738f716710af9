import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PHASE_APPEARANCES } from './appearance';
import { getPhase, isActive, type LocalAlert } from './delivery/localAlert';
import { logStorageFailure } from './delivery/logStorageFailure';
import { LocationOffer } from './LocationOffer';
import { useSosAccount, useSosState } from './useSos';

const OFFER_DISMISSED_KEY = 'sos.isLocationOfferDismissed';

/** The way back to an active alert. Without one, offers the location permission, which no alert stops to ask for. */
export function SosHomeNotices(): ReactElement | null {
  const { userStorage } = useSosAccount();
  const { alert } = useSosState();
  const [isOfferDismissed, setIsOfferDismissed] = useState(() =>
    userStorage.getValue(OFFER_DISMISSED_KEY, z.boolean()),
  );

  function dismissOffer(): void {
    setIsOfferDismissed(true);
    userStorage.setValue(OFFER_DISMISSED_KEY, true).catch(logStorageFailure);
  }

  if (alert && isActive(alert)) return <ActiveAlertBanner alert={alert} />;
  return isOfferDismissed ? null : <LocationOffer onDismiss={dismissOffer} />;
}

function ActiveAlertBanner({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const phase = getPhase(alert);
  const { icon: PhaseIcon } = PHASE_APPEARANCES[phase];
  return (
    <Touchable onPress={() => router.navigate('/sos-alert')}>
      <Row gap="md" style={styles.banner}>
        <PhaseIcon size={28} weight="bold" color={colors.onHeader} />
        <Column isFlexible>
          <Text variant="button" color="onHeader">
            {t(`sos.phases.${phase}.title`)}
          </Text>
          <Text variant="captionStrong" color="onHeader">
            {t('sos.bannerCaption', { type: t(`sos.types.${alert.type}`) })}
          </Text>
        </Column>
        <CaretRightIcon size={20} weight="bold" color={colors.onHeader} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.sos },
}));
