import { type DeliverySystem, formatCityDateTime, hasPermission, type QueuedDelivery } from '@civic/contract';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { useOfficial } from '../session/officialContext';
import { HELD_BACK_WARNING } from '../sos/heldBackWarning';
import { useRetryMutation } from './queries';

interface HeldBackAlertDialogProps {
  system: DeliverySystem;
  delivery: QueuedDelivery;
  onClose: () => void;
}

export function HeldBackAlertDialog({ system, delivery, onClose }: HeldBackAlertDialogProps): ReactElement {
  const isOperator = hasPermission(useOfficial(), 'handleSos');
  const now = useNow();
  const retryMutation = useRetryMutation(system);

  return (
    <FormDialog
      title="Send this SOS alert again?"
      subtitle={`Raised ${formatCityDateTime(delivery.queuedAt, now, 'en')}`}
      submitLabel="Send again"
      mutation={retryMutation}
      onSubmit={() => retryMutation.mutate({ id: delivery.id }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Notice tone="warning" title={HELD_BACK_WARNING.title}>
        {isOperator ? HELD_BACK_WARNING.message : HELD_BACK_WARNING.nonOperatorMessage}
      </Notice>
    </FormDialog>
  );
}
