import type { NotificationAudience, PushData } from '@civic/contract/phone';
import { router } from 'expo-router';

const DETAIL_PATHS: Record<NotificationAudience, string> = {
  owner: '/complaint',
  follower: '/followed',
  official: '/task',
};

export function openNotification({ audience, complaintUuid }: Pick<PushData, 'audience' | 'complaintUuid'>): void {
  router.navigate(`${DETAIL_PATHS[audience]}/${encodeURIComponent(complaintUuid)}`);
}
