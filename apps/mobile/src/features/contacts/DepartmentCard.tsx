import type { Contact } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Divider, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { useDialer } from '../../ui/useDialer';
import { buildMailUrl, type ContactGroup, getDialString } from './contactDirectory';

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

function ContactRow({ contact: { designation, phone, email } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const dialNumber = useDialer();

  function startCall(): Promise<void> {
    return dialNumber(getDialString(phone));
  }

  function startEmail(): Promise<void> {
    return system.openUrl(buildMailUrl(email)).catch(() => showToast('error', t('contacts.emailFailed', { email })));
  }

  return (
    <Row gap="sm">
      <Touchable disabled={!phone && !email} onPress={phone ? startCall : startEmail} style={styles.summary}>
        <Text variant="bodyStrong">{designation}</Text>
        <Text variant="caption" color="textMuted">
          {[phone, email].filter(Boolean).join('\n')}
        </Text>
      </Touchable>
      {email !== '' && (
        <IconButton
          variant="tinted"
          icon={EnvelopeSimpleIcon}
          label={t('contacts.email', { designation })}
          onPress={startEmail}
        />
      )}
      {phone !== '' && (
        <IconButton variant="tinted" icon={PhoneIcon} label={t('contacts.call', { designation })} onPress={startCall} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.md },
  summary: { flex: 1, paddingVertical: spacing.md },
});
