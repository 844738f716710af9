import type { SosType } from '@civic/contract/phone';
import type { Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { AmbulanceIcon } from 'phosphor-react-native/src/icons/Ambulance';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DogIcon } from 'phosphor-react-native/src/icons/Dog';
import { FactoryIcon } from 'phosphor-react-native/src/icons/Factory';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GenderFemaleIcon } from 'phosphor-react-native/src/icons/GenderFemale';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PoliceCarIcon } from 'phosphor-react-native/src/icons/PoliceCar';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { AlertPhase } from './delivery/localAlert';

export const TYPE_ICONS: Record<SosType, Icon> = {
  medical: AmbulanceIcon,
  crime: PoliceCarIcon,
  womenSafety: GenderFemaleIcon,
  dogBite: DogIcon,
  residentialFire: FireIcon,
  industrialFire: FactoryIcon,
};

export const PHASE_APPEARANCES: Record<AlertPhase, { icon: Icon; tone: Tone }> = {
  locating: { icon: GpsFixIcon, tone: 'info' },
  sending: { icon: PaperPlaneTiltIcon, tone: 'info' },
  retrying: { icon: CloudSlashIcon, tone: 'warning' },
  notDelivered: { icon: WarningIcon, tone: 'warning' },
  stopped: { icon: XIcon, tone: 'neutral' },
  Sent: { icon: BroadcastIcon, tone: 'danger' },
  Acknowledged: { icon: CheckIcon, tone: 'success' },
  Cancelled: { icon: XIcon, tone: 'neutral' },
  Closed: { icon: ChecksIcon, tone: 'neutral' },
};

/** For an alert that is still active although the citizen has cancelled it. */
export const CANCELLATION_APPEARANCE = { icon: WarningIcon, tone: 'warning' } as const;
