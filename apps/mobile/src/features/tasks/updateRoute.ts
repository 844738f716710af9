import type { StatusUpdateContent } from '@civic/contract/phone';
import { router } from 'expo-router';

/** Opens the form that sets the task of the complaint `id` to `status`. */
export function openUpdateForm(id: string, status: StatusUpdateContent['status']): void {
  router.navigate({ pathname: '/update-task', params: { id, status } });
}
