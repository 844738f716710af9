import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopicCard } from './TopicCard';

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopicCard
        icon={TrashIcon}
        tone="warning"
        title={t('accountDeletion.deletedTitle')}
        text={t('accountDeletion.deletedText')}
      />
      <TopicCard
        icon={BuildingsIcon}
        tone="primary"
        title={t('accountDeletion.retainedTitle')}
        text={t('accountDeletion.retainedText')}
      />
    </>
  );
}
