import { notifications } from '@mantine/notifications';
import { CheckIcon } from '@phosphor-icons/react';

export function showConfirmation(message: string): void {
  notifications.show({ role: 'status', icon: <CheckIcon size={16} weight="bold" />, message });
}
