import { router } from 'expo-router';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function ReportIssueButton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Button icon={MegaphoneIcon} label={t('reporting.reportIssue')} onPress={() => router.navigate('/report-issue')} />
  );
}
