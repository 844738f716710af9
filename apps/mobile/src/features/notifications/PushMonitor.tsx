import { markNotificationRead, pushDataSchema, registerPushToken } from '@civic/contract/phone';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useAccount, useConnection, useSession } from '../../session/useSession';
import { goBack } from '../../ui/goBack';
import { COMPLAINT_QUERY_KEYS } from '../complaints/complaintCache';
import { FOLLOWING_QUERY_KEY } from '../following/followingQueries';
import { TASK_QUERY_KEYS } from '../tasks/taskCache';
import { NOTIFICATIONS_QUERY_KEY } from './notificationQueries';
import { openNotification } from './openNotification';
import { usePushPermission } from './usePushPermission';

/** The data that a push message may have made stale. */
const NOTIFIED_QUERY_KEYS = [NOTIFICATIONS_QUERY_KEY, FOLLOWING_QUERY_KEY, ...COMPLAINT_QUERY_KEYS, ...TASK_QUERY_KEYS];

/** While a user is signed in: registers the phone once push is allowed, and handles its messages. It never asks. */
export function PushMonitor(): ReactElement | null {
  return useSession().account && <AccountPushMonitor />;
}

function AccountPushMonitor(): null {
  useTokenRegistration();
  useMessageHandlers();
  return null;
}

/** As a query, a failed registration is retried at launch, foreground and reconnection. */
function useTokenRegistration(): void {
  const { push } = useDeviceServices();
  const connection = useConnection();
  const channelName = useTranslation().t('notifications.channelName');
  const isGranted = usePushPermission().state === 'granted';

  useEffect(() => void push?.setChannelName(channelName), [push, channelName]);
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn:
      push && isGranted
        ? async () => {
            const pushToken = await push.getToken();
            await registerPushToken(connection, { pushToken });
            return pushToken;
          }
        : skipToken,
    staleTime: millisecondsInDay,
    gcTime: 0,
  });
}

function useMessageHandlers(): void {
  const { push } = useDeviceServices();
  const { uid } = useAccount().user;
  const connection = useConnection();
  const queryClient = useQueryClient();
  const isSosPickerOpen = usePathname() === '/sos-picker';

  const refreshQueries = useEffectEvent(() => {
    for (const queryKey of NOTIFIED_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
  });

  const openMessage = useEffectEvent((data: unknown) => {
    const message = pushDataSchema.safeParse(data).data;
    if (message?.uid !== uid) return;
    refreshQueries();
    // An alert's screen stays open, so that Back returns to its Call and SMS buttons.
    if (isSosPickerOpen) goBack();
    openNotification(message);
    markNotificationRead(connection, message.id, { includesOlder: false })
      .then(() => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }))
      // It stays unread until the list is opened.
      .catch(() => undefined);
  });

  useEffect(() => push?.subscribe({ onReceive: () => refreshQueries(), onOpen: (data) => openMessage(data) }), [push]);
}
