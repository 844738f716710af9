import type { SosStatus, SosType } from '@civic/contract';
import type { Tone } from '@civic/theme';
import {
  AmbulanceIcon,
  CheckIcon,
  ChecksIcon,
  DogIcon,
  FactoryIcon,
  FireIcon,
  GenderFemaleIcon,
  type Icon,
  PoliceCarIcon,
  SirenIcon,
  XIcon,
} from '@phosphor-icons/react';

export const TYPE_ICONS: Record<SosType, Icon> = {
  medical: AmbulanceIcon,
  crime: PoliceCarIcon,
  womenSafety: GenderFemaleIcon,
  dogBite: DogIcon,
  residentialFire: FireIcon,
  industrialFire: FactoryIcon,
};

export const STATUS_APPEARANCES: Record<SosStatus, { icon: Icon; tone: Tone }> = {
  Sent: { icon: SirenIcon, tone: 'danger' },
  Acknowledged: { icon: CheckIcon, tone: 'info' },
  Cancelled: { icon: XIcon, tone: 'neutral' },
  Closed: { icon: ChecksIcon, tone: 'neutral' },
};
