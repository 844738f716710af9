import { goBack } from '../../ui/goBack';
import { showToast } from '../../ui/toast';

/** Leaves a form whose change has been saved. */
export function closeWithToast(message: string): void {
  goBack();
  showToast('success', message);
}
