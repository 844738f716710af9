import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { SirenIcon } from 'phosphor-react-native/src/icons/Siren';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DeletionSummary } from './DeletionSummary';
import { TopicCard } from './TopicCard';

const TOPICS = [
  { name: 'account', icon: UserCircleIcon, tone: 'primary' },
  { name: 'complaints', icon: MegaphoneIcon, tone: 'warning' },
  { name: 'neighbours', icon: BroomIcon, tone: 'success' },
  { name: 'notifications', icon: BellIcon, tone: 'accent' },
  { name: 'sos', icon: SirenIcon, tone: 'danger' },
  { name: 'location', icon: MapPinIcon, tone: 'info' },
  { name: 'tax', icon: ReceiptIcon, tone: 'primary' },
  { name: 'health', icon: HeartbeatIcon, tone: 'accent' },
  { name: 'toilets', icon: StarIcon, tone: 'warning' },
  { name: 'phone', icon: DeviceMobileIcon, tone: 'info' },
] as const;

/** Register shows this screen in a modal, which `onBack` closes. */
export function PrivacyScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();

  return (
    <ScrollScreen header={<ScreenHeader title={t('privacy.title')} onBack={onBack} />}>
      <Text color="textMuted">{t('privacy.intro')}</Text>
      {TOPICS.map(({ name, ...tileProps }) => (
        <TopicCard key={name} title={t(`privacy.${name}.title`)} text={t(`privacy.${name}.text`)} {...tileProps} />
      ))}
      <TopicCard
        icon={WrenchIcon}
        tone="neutral"
        title={t('privacy.monitoring.title')}
        text={t(eventReporter ? 'privacy.monitoring.text' : 'privacy.monitoring.offText')}
      />
      <Section title={t('privacy.deletionTitle')}>
        <DeletionSummary />
      </Section>
    </ScrollScreen>
  );
}
