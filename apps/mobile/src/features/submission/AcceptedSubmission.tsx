import type { Complaint } from '@civic/contract/phone';
import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useAccount } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { HaloIcon } from '../../ui/HaloIcon';
import { IconButton } from '../../ui/IconButton';
import { Column, Divider, Row } from '../../ui/layout';
import { ScrollScreen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useIsShortWindow } from '../../ui/windowSize';
import { getGivenName } from '../accounts/givenName';
import { getCategoryTile } from '../city/categoryTiles';
import { useAddressLabel, useCategoryName } from '../city/cityLabels';
import { ComplaintPlaceholderScreen } from '../complaints/ComplaintPlaceholderScreen';
import { useComplaintQuery } from '../complaints/complaintQueries';
import { useDueText } from '../complaints/useDueText';
import { PushOffer } from '../notifications/PushOffer';

/** Keeps the ID on one line in a window of 360 points. */
const MAX_ID_FONT_SCALE = 1.2;

export function AcceptedSubmission({ id }: { id: string }): ReactElement {
  const complaintQuery = useComplaintQuery(id);
  if (!complaintQuery.data) return <ComplaintPlaceholderScreen query={complaintQuery} />;
  return <Confirmation complaint={complaintQuery.data} onRefresh={complaintQuery.refetch} />;
}

interface ConfirmationProps {
  complaint: Complaint;
  onRefresh: () => Promise<unknown>;
}

function Confirmation({ complaint, onRefresh }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { user } = useAccount();
  const categoryName = useCategoryName(complaint);
  const addressLabel = useAddressLabel(complaint);
  const dueText = useDueText(complaint);
  const isShortWindow = useIsShortWindow();
  useEffect(() => system.playHaptic('success'), [system]);

  const footer = (
    <ActionBar isPlain={!isShortWindow}>
      <Button
        label={t(`${getStringSection(complaint)}.track`)}
        onPress={() => router.replace(`/complaint/${complaint.id}`)}
      />
      <Button variant="secondary" label={t('common.backToHome')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
  return (
    <ScrollScreen footer={footer} onRefresh={onRefresh}>
      <Column gap="md" justify="center" style={{ flexGrow: 1 }}>
        <StateMessage
          illustration={<HaloIcon icon={CheckIcon} tone="success" />}
          title={t(`${getStringSection(complaint)}.${complaint.complaintId ? 'registeredTitle' : 'receivedTitle'}`)}
          message={t('submission.thanks', { name: getGivenName(user.name) })}
        />
        <Card>
          <ComplaintIdRow complaint={complaint} />
          <Divider />
          <DetailRow icon={getCategoryTile(complaint.category).icon} text={categoryName} />
          <DetailRow icon={MapPinIcon} text={addressLabel} />
          {dueText && <DetailRow icon={ClockIcon} {...dueText} />}
        </Card>
        <PushOffer />
      </Column>
    </ScrollScreen>
  );
}

/** The screen calls a service request a request, and every other kind a complaint. */
function getStringSection({ kind }: Complaint): 'serviceRequest' | 'submission' {
  return kind === 'request' ? 'serviceRequest' : 'submission';
}

function ComplaintIdRow({ complaint }: { complaint: Complaint }): ReactElement {
  const { complaintId } = complaint;
  const { t } = useTranslation();
  const { system } = useDeviceServices();

  async function copyId(text: string): Promise<void> {
    await system.copyText(text);
    showToast('success', t('submission.idCopied'));
  }

  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {t(`${getStringSection(complaint)}.idLabel`)}
        </Text>
        {complaintId === null ? (
          <Text variant="bodyStrong">
            {t(complaint.forwardState === 'refused' ? 'submission.idRefused' : 'submission.idFollows')}
          </Text>
        ) : (
          <Text variant="title" selectable maxFontSizeMultiplier={MAX_ID_FONT_SCALE} style={{ fontSize: 24 }}>
            {complaintId}
          </Text>
        )}
      </Column>
      {complaintId !== null && (
        <IconButton
          variant="tinted"
          icon={CopyIcon}
          label={t('submission.copyId')}
          onPress={() => copyId(complaintId)}
        />
      )}
    </Row>
  );
}
