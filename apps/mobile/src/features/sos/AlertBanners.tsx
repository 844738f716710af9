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
import { getPhase, type LocalAlert } from './delivery/localAlert';
import { useActiveAlerts, useSosAccount } from './useSos';

/** A link to one alert of each type for which the citizen may still be waiting for help. */
export function AlertBanners(): ReactElement[] {
  return useActiveAlerts()
    .filter((alert, _index, alerts) => alerts.find(({ type }) => type === alert.type) === alert)
    .map((alert) => <AlertBanner key={alert.id} alert={alert} />);
}

function AlertBanner({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const { sosSender } = useSosAccount();
  const styles = useStyles();
  const colors = useColors();
  const phase = getPhase(alert);
  const { icon: PhaseIcon } = PHASE_APPEARANCES[phase];

  function openAlert(): void {
    void sosSender.selectAlert(alert.id);
    router.navigate('/sos-alert');
  }

  return (
    <Touchable onPress={openAlert}>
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
