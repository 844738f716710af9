import { type ComplaintSummary, formatCoordinates } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useLandmarkAddressLabel } from '../city/cityLabels';
import { MapCard } from '../map/MapCard';

interface LocationCardProps {
  complaint: ComplaintSummary;
  action?: { label: string; onPress: () => void };
}

export function LocationCard({ complaint, action }: LocationCardProps): ReactElement {
  const title = useLandmarkAddressLabel(complaint);
  return <MapCard position={complaint} title={title} description={formatCoordinates(complaint)} action={action} />;
}
