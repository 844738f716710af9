import { SOS_RETRY_INTERVAL_MS } from '@civic/contract/phone';
import { radius } from '@civic/theme';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { getRetryDeadlineMs, type LocalAlert } from '../delivery/localAlert';
import { useSosState } from '../useSos';
import { useSecondsUntil } from './useSecondsUntil';

export function DeliveryProgressCard({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card>
      {alert.delivery === 'retrying' ? (
        <RetryCountdown deadlineMs={getRetryDeadlineMs(alert)} />
      ) : (
        <Row gap="md">
          <ActivityIndicator aria-hidden color={colors.info} />
          <Text variant="bodyStrong">{t('sos.keepAppOpen')}</Text>
        </Row>
      )}
    </Card>
  );
}

function RetryCountdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nextAttemptAtMs } = useSosState();
  const attemptSeconds = useSecondsUntil(nextAttemptAtMs);
  const windowSeconds = useSecondsUntil(deadlineMs);
  const elapsedFraction = 1 - (attemptSeconds * millisecondsInSecond) / SOS_RETRY_INTERVAL_MS;
  const timeLeft = { minutes: Math.floor(windowSeconds / secondsInMinute), seconds: windowSeconds % secondsInMinute };
  return (
    <Column gap="sm" accessible>
      <Row justify="space-between" canWrap>
        <Text variant="bodyStrong">
          {nextAttemptAtMs < deadlineMs ? t('sos.nextAttempt', { seconds: attemptSeconds }) : t('sos.lastAttempt')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('sos.timeLeft', timeLeft)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * elapsedFraction}%` }]} />
      </View>
      <Text variant="caption" color="textMuted">
        {t('sos.retriesNeedOpenApp')}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.warning },
}));
