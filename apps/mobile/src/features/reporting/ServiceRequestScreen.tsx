import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SimilarComplaintHint } from '../following/SimilarComplaintHint';
import { LocationField } from '../location/LocationField';
import { PhotosField } from '../photos/PhotosField';
import { CategoryGrid } from './CategoryGrid';
import { ComplaintFormScreen } from './ComplaintFormScreen';
import { DescriptionField } from './DescriptionField';
import { useComplaintForm } from './useComplaintForm';

export function ServiceRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const complaintForm = useComplaintForm({ kind: 'request' });
  return (
    <ComplaintFormScreen
      complaintForm={complaintForm}
      title={t('serviceRequest.title')}
      submitLabel={t('serviceRequest.submit')}
    >
      <CategoryGrid kind="request" label={t('serviceRequest.categoryLabel')} minTileWidth={84} />
      <LocationField />
      <SimilarComplaintHint complaintForm={complaintForm} />
      <DescriptionField
        label={t('serviceRequest.descriptionLabel')}
        placeholder={t('serviceRequest.descriptionPlaceholder')}
      />
      <PhotosField />
    </ComplaintFormScreen>
  );
}
