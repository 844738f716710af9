import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SimilarComplaintHint } from '../following/SimilarComplaintHint';
import { LocationField } from '../location/LocationField';
import { PhotosField } from '../photos/PhotosField';
import { CategoryField } from './CategoryField';
import { ComplaintFormScreen } from './ComplaintFormScreen';
import { DescriptionField } from './DescriptionField';
import { useComplaintForm } from './useComplaintForm';

export function ReportIssueScreen(): ReactElement {
  const { t } = useTranslation();
  const complaintForm = useComplaintForm({ kind: 'issue' });
  return (
    <ComplaintFormScreen
      complaintForm={complaintForm}
      title={t('reporting.reportIssue')}
      submitLabel={t('reporting.submit')}
    >
      <CategoryField kind="issue" />
      <LocationField />
      <SimilarComplaintHint complaintForm={complaintForm} />
      <DescriptionField />
      <PhotosField />
    </ComplaintFormScreen>
  );
}
