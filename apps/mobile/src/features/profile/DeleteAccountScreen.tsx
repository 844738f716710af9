import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <ActionBar>
      <Button variant="danger" label={t('accountDeletion.start')} onPress={() => setIsConfirming(true)} />
    </ActionBar>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('accountDeletion.title')} />} footer={footer}>
      <DeletionSummary />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </ScrollScreen>
  );
}
