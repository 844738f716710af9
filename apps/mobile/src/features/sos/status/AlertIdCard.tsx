import { getSosReference } from '@civic/contract/phone';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { PHASE_APPEARANCES } from '../appearance';
import type { Receipt } from '../delivery/localAlert';

const BADGE_APPEARANCES = { ...PHASE_APPEARANCES, Sent: { icon: PaperPlaneTiltIcon, tone: 'info' } } as const;

export function AlertIdCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { alertId, status } = receipt;
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <Column accessible>
          <Text variant="caption" color="textMuted">
            {t(alertId === null ? 'sos.reference' : 'sos.alertId')}
          </Text>
          <Text variant="heading" selectable>
            {getSosReference(receipt)}
          </Text>
        </Column>
        <Badge {...BADGE_APPEARANCES[status]} label={t(`sos.statuses.${status}`)} />
      </Row>
      {alertId === null && (status === 'Sent' || status === 'Acknowledged') && (
        <Text variant="caption" color="textMuted">
          {t('sos.alertIdPending')}
        </Text>
      )}
    </Card>
  );
}
