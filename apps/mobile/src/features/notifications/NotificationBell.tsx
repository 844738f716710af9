import { darkColors, radius } from '@civic/theme';
import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme';
import { useNotificationsQuery } from './notificationQueries';

/** Keeps the unread mark current on a phone without push. */
const POLL_INTERVAL_MS = 120_000;

export function NotificationBell({ variant }: { variant: 'header' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnread = useNotificationsQuery({ refetchInterval: POLL_INTERVAL_MS }).data?.some(({ isRead }) => !isRead);

  return (
    <View>
      <IconButton
        variant={variant}
        icon={BellIcon}
        label={t(hasUnread ? 'notifications.titleWithUnread' : 'notifications.title')}
        onPress={() => router.navigate('/notifications')}
      />
      {hasUnread && <View style={[styles.mark, styles[variant]]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  // The header is dark in both themes.
  header: { backgroundColor: darkColors.rating, borderColor: colors.header },
  plain: { backgroundColor: colors.rating, borderColor: colors.background },
}));
