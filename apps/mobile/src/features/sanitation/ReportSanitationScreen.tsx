import { formatMobile, MAX_PHOTO_COUNT } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { MobileField } from '../../ui/fields/MobileField';
import { TextField } from '../../ui/fields/TextField';
import { Section } from '../../ui/Section';
import { SimilarComplaintHint } from '../following/SimilarComplaintHint';
import { LocationField } from '../location/LocationField';
import { PhotosField } from '../photos/PhotosField';
import { CategoryField } from '../reporting/CategoryField';
import { ComplaintFormScreen } from '../reporting/ComplaintFormScreen';
import { DescriptionField } from '../reporting/DescriptionField';
import { useComplaintForm } from '../reporting/useComplaintForm';
import { AreaFields } from './AreaFields';

const DEFAULT_CATEGORY = 'garbageDump';

export function ReportSanitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, mobile } = useAccount().user;
  const complaintForm = useComplaintForm({
    kind: 'sanitation',
    category: DEFAULT_CATEGORY,
    name,
    mobile: mobile === null ? '' : formatMobile(mobile),
  });
  return (
    <ComplaintFormScreen
      complaintForm={complaintForm}
      title={t('sanitation.formTitle')}
      submitLabel={t('reporting.submit')}
    >
      <CategoryField kind="sanitation" />
      <SimilarComplaintHint complaintForm={complaintForm} />
      <PhotosField note={t('sanitation.photoNote', { maxCount: MAX_PHOTO_COUNT })} hint={t('sanitation.photoHint')} />
      <DescriptionField label={t('sanitation.details')} />
      <LocationField />
      <AreaFields />
      <TextField
        name="landmark"
        label={t('sanitation.landmark')}
        note={t('common.optional')}
        placeholder={t('sanitation.landmarkPlaceholder')}
      />
      <Section title={t('sanitation.contactTitle')}>
        <TextField
          name="name"
          nextFieldName="mobile"
          label={t('accounts.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <MobileField name="mobile" label={t('accounts.mobile')} returnKeyType="done" />
      </Section>
    </ComplaintFormScreen>
  );
}
