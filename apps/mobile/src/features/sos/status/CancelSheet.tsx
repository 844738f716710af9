import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useSosAccount } from '../useSos';

/** Not a ConfirmSheet, whose dismiss button is labelled "Cancel". */
export function CancelSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sosSender } = useSosAccount();

  function cancelAlert(): void {
    void sosSender.cancelAlert(id);
    onClose();
  }

  const footer = (
    <ActionBar isPlain>
      <Button variant="danger" label={t('sos.confirmCancel.confirm')} onPress={cancelAlert} />
      <Button label={t('sos.confirmCancel.keep')} onPress={onClose} />
    </ActionBar>
  );
  return (
    <Sheet title={t('sos.confirmCancel.title')} onClose={onClose} footer={footer}>
      <Text color="textMuted">{t('sos.confirmCancel.message')}</Text>
    </Sheet>
  );
}
