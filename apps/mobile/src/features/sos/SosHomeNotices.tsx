import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PHASE_APPEARANCES } from './appearance';
import { getPhase, isActive, type LocalAlert } from './delivery/localAlert';
import { LocationOffer } from './LocationOffer';
import { useSosState } from './useSos';

export function SosHomeNotices(): ReactElement {
  const { alert } = useSosState();
  return alert && isActive(alert) ? <ActiveAlertBanner alert={alert} /> : <LocationOffer />;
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
