import type { ComplaintNotification, NotificationType } from '@civic/contract/phone';
import { radius } from '@civic/theme';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { TouchableCard } from '../../ui/Card';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useIsSingleColumnWindow } from '../../ui/windowSize';
import { getStatusTile } from '../complaints/StatusBadge';
import { openNotification } from './openNotification';

const TILES: Partial<Record<string, IconTileProps>> = {
  assigned: getStatusTile('Assigned'),
  inProgress: getStatusTile('InProgress'),
  resolved: { icon: CheckCircleIcon, tone: 'success' },
  reopened: getStatusTile('Reopened'),
  complaintIdIssued: getStatusTile('Registered'),
  newTask: getStatusTile('Assigned'),
  closingSoon: { icon: ClockIcon, tone: 'warning' },
  escalated: { icon: WarningCircleIcon, tone: 'danger' },
} satisfies Record<NotificationType, IconTileProps>;

const UNKNOWN_TYPE_TILE: IconTileProps = { icon: BellIcon, tone: 'primary' };

export function NotificationCard({ notification }: { notification: ComplaintNotification }): ReactElement {
  const { t } = useTranslation();
  const { formatListDate } = useTimeFormat();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumnWindow();
  const { type, title, body, isRead, createdAt } = notification;

  return (
    <TouchableCard onPress={() => openNotification(notification)} style={styles.card}>
      <Row gap="md" align="flex-start">
        {!isSingleColumn && <IconTile {...(TILES[type] ?? UNKNOWN_TYPE_TILE)} />}
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {body}
          </Text>
          <Row gap="sm" canWrap>
            {!isRead && <View style={styles.mark} />}
            {!isRead && (
              <Text variant="captionStrong" color="primary">
                {t('notifications.unread')}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              {formatListDate(createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14 },
  mark: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
