import type { Contact } from '@civic/contract/phone';
import { MIN_TOUCH_TARGET, spacing } from '@civic/theme';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import { useLanguage } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Divider, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { useDialer } from '../../ui/useDialer';
import { useTextColumnStyle } from '../../ui/windowSize';
import { getLocalText } from '../city/cityLabels';
import { buildMailUrl, type ContactGroup, getDialString } from './contactDirectory';

const MIN_TEXT_WIDTH = 130;

export function DepartmentCard({ group: { title, contacts } }: { group: ContactGroup }): ReactElement {
  const card = (
    <Card style={styles.card}>
      {contacts.map((contact, index) => (
        <Fragment key={contact.id}>
          {index > 0 && <Divider />}
          <ContactRow contact={contact} />
        </Fragment>
      ))}
    </Card>
  );
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}

export function DepartmentSkeleton(): ReactElement {
  return (
    <Column gap="md" style={{ marginTop: spacing.sm }}>
      <SkeletonBlock width="40%" height={20} />
      <Card style={styles.card}>
        {Array.from({ length: 3 }, (_row, index) => (
          <Row key={index} gap="sm" style={styles.row}>
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="60%" height={12} />
            </Column>
            <SkeletonBlock width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} />
            <SkeletonBlock width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} />
          </Row>
        ))}
      </Card>
    </Column>
  );
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { phone, email } = contact;
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const dialNumber = useDialer();
  const textColumnStyle = useTextColumnStyle(MIN_TEXT_WIDTH);
  const designation = getLocalText(contact.designation, contact.designationTelugu, useLanguage());

  function startCall(): Promise<void> {
    return dialNumber(getDialString(phone));
  }

  function startEmail(): Promise<void> {
    return system.openUrl(buildMailUrl(email)).catch(() => showToast('error', t('contacts.emailFailed', { email })));
  }

  return (
    <Row gap="sm" canWrap style={styles.row}>
      <Touchable
        disabled={!phone && !email}
        onPress={phone ? startCall : startEmail}
        style={[textColumnStyle, styles.summary]}
      >
        <Text variant="bodyStrong">{designation}</Text>
        <Text variant="caption" color="textMuted">
          {[phone, email].filter(Boolean).join('\n')}
        </Text>
      </Touchable>
      <Row gap="sm">
        {email !== '' && (
          <IconButton
            variant="tinted"
            icon={EnvelopeSimpleIcon}
            label={t('contacts.email', { designation })}
            onPress={startEmail}
          />
        )}
        {phone !== '' && (
          <IconButton
            variant="tinted"
            icon={PhoneIcon}
            label={t('contacts.call', { designation })}
            onPress={startCall}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.md },
  row: { paddingVertical: spacing.md },
  summary: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
