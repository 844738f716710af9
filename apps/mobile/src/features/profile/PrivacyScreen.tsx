import { PRIVACY_TOPICS } from '@civic/contract/phone';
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

const TOPIC_TILES = {
  account: { icon: UserCircleIcon, tone: 'primary' },
  complaints: { icon: MegaphoneIcon, tone: 'warning' },
  neighbours: { icon: BroomIcon, tone: 'success' },
  notifications: { icon: BellIcon, tone: 'accent' },
  sos: { icon: SirenIcon, tone: 'danger' },
  location: { icon: MapPinIcon, tone: 'info' },
  tax: { icon: ReceiptIcon, tone: 'primary' },
  health: { icon: HeartbeatIcon, tone: 'accent' },
  toilets: { icon: StarIcon, tone: 'warning' },
  phone: { icon: DeviceMobileIcon, tone: 'info' },
  monitoring: { icon: WrenchIcon, tone: 'neutral' },
} as const;

/** Register shows this screen in a modal, which `onBack` closes. */
export function PrivacyScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();

  return (
    <ScrollScreen header={<ScreenHeader title={t('privacy.title')} onBack={onBack} />}>
      <Text color="textMuted">{t('privacy.intro')}</Text>
      {PRIVACY_TOPICS.map((topic) => (
        <TopicCard
          key={topic}
          title={t(`privacy.${topic}.title`)}
          text={t(topic === 'monitoring' && !eventReporter ? 'privacy.monitoring.offText' : `privacy.${topic}.text`)}
          {...TOPIC_TILES[topic]}
        />
      ))}
      <Section title={t('privacy.deletionTitle')}>
        <DeletionSummary />
      </Section>
    </ScrollScreen>
  );
}
