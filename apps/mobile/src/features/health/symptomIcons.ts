import type { Symptom } from '@civic/contract/phone';
import type { Icon } from 'phosphor-react-native';
import { FlowerTulipIcon } from 'phosphor-react-native/src/icons/FlowerTulip';
import { ThermometerIcon } from 'phosphor-react-native/src/icons/Thermometer';
import { UserSoundIcon } from 'phosphor-react-native/src/icons/UserSound';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

export const SYMPTOM_ICONS: Record<Symptom, Icon> = {
  fever: ThermometerIcon,
  cough: UserSoundIcon,
  breathlessness: WindIcon,
  lossOfSmell: FlowerTulipIcon,
};
