import {
  formatCityDateTime,
  formatCoordinates,
  formatMobile,
  getSosReference,
  type StaffSosAlert,
} from '@civic/contract';
import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { CheckIcon, CopyIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { getAccuracyLabel, getAreaLabel, TYPE_LABELS } from '../labels';

/** Copies what an ambulance, police or fire crew needs, so that nobody retypes the coordinates. */
export function CopyAlertButton({ alert }: { alert: StaffSosAlert }): ReactElement {
  const { clock } = useServices();
  const { copy, copied: isCopied, error } = useClipboard();
  const idleLabel = error ? "Can't copy" : 'Copy details';

  return (
    <Button
      variant="subtle"
      size="compact-sm"
      ml={-8}
      fw={600}
      aria-live="polite"
      leftSection={isCopied ? <CheckIcon weight="bold" /> : <CopyIcon weight="bold" />}
      onClick={() => copy(formatHandoverText(alert, clock.now()))}
    >
      {isCopied ? 'Copied' : idleLabel}
    </Button>
  );
}

function formatHandoverText(alert: StaffSosAlert, now: Date): string {
  const { type, name, mobile, lat, lng, locatedAt } = alert;
  const lines = [
    `${TYPE_LABELS[type]}, ${getSosReference(alert)}`,
    name,
    mobile && formatMobile(mobile),
    getAreaLabel(alert),
    lat !== null && lng !== null && `${formatCoordinates({ lat, lng })} (${getAccuracyLabel(alert)})`,
    locatedAt && `Position taken ${formatCityDateTime(locatedAt, now, 'en')}`,
  ];
  return lines.filter(Boolean).join('\n');
}
