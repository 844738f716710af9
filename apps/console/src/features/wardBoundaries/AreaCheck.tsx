import { isInsideWard, type WardOutline } from '@civic/contract';
import { CheckCircleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { formatShortList } from '../../ui/formatList';
import { formatQuantity } from '../../ui/formatQuantity';
import { Notice } from '../../ui/Notice';
import { useAreas } from '../city/queries';

/** Compares `wards` with the city's areas, which reveals a wrong ward property or an outdated file. */
export function AreaCheck({ wards }: { wards: WardOutline[] }): ReactElement | null {
  const areas = useAreas();
  if (areas.length === 0) return null;
  const areasOutsideWard = areas.filter(
    (area) => !wards.some((ward) => ward.wardNo === area.wardNo && isInsideWard(ward, area)),
  );
  const emptyWards = wards.filter((ward) => !areas.some((area) => area.wardNo === ward.wardNo));

  return (
    <>
      {areasOutsideWard.length === 0 ? (
        <Notice tone="success" icon={CheckCircleIcon} title={`All ${areas.length} areas lie inside their own ward`} />
      ) : (
        <Notice tone="warning" title={`Outside their own ward: ${areasOutsideWard.length} of ${areas.length} areas`}>
          {formatShortList(areasOutsideWard.map(({ name }) => name))}. Check the file’s ward numbers, or correct these
          under Areas.
        </Notice>
      )}
      {emptyWards.length > 0 && (
        <Notice tone="warning" title={`${formatQuantity(emptyWards.length, 'ward')} without an area`}>
          Add an area to {formatShortList(emptyWards.map(({ wardNo }) => `Ward ${wardNo}`))}. Until then, sanitation
          complaints from there go to a neighbouring ward.
        </Notice>
      )}
    </>
  );
}
