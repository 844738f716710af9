import { radius, spacing } from '@civic/theme';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { type AlertSummary, useAlertSummaries } from './useAlertSummaries';
import { useOpenAlert } from './useOpenAlert';

/** Prominent links to the active alerts. */
export function AlertBanners(): ReactElement[] {
  return useAlertSummaries().map((summary) => <AlertBanner key={summary.id} {...summary} />);
}

function AlertBanner({ id, type, icon: StatusIcon, statusText }: AlertSummary): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const openAlert = useOpenAlert();

  return (
    <Touchable onPress={() => openAlert(id)}>
      <Row gap="md" style={styles.banner}>
        <StatusIcon size={28} weight="bold" color={colors.onHeader} />
        <Column isFlexible>
          <Text variant="button" color="onHeader">
            {statusText}
          </Text>
          <Text variant="captionStrong" color="onHeader">
            {t('sos.bannerCaption', { type: t(`sos.types.${type}`) })}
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
