import {
  addOfficial,
  buildOfficialEdit,
  editOfficial,
  formatWardRanges,
  type Official,
  officialFormSchema,
  type OfficialFormValues,
  type OfficialRequest,
} from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Box } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { FormDialog } from '../../../ui/FormDialog';
import { hasServerFieldErrors, showServerFieldErrors } from '../../../ui/serverFieldErrors';
import { showConfirmation } from '../../../ui/showConfirmation';
import { useOfficialMutation } from '../queries';
import { EditWarnings } from './EditWarnings';
import { PermissionsField } from './PermissionsField';
import { ProfileFields } from './ProfileFields';

interface OfficialDialogProps {
  /** If absent, the dialog adds an official. */
  official?: Official;
  onClose: () => void;
}

export function OfficialDialog({ official, onClose }: OfficialDialogProps): ReactElement {
  const { search } = useLocation();
  const navigate = useNavigate();
  // A reload of the list changes `official` but not the form, whose unedited fields would then count as edits.
  const [initialOfficial] = useState(official);
  const form = useForm({ resolver: zodResolver(officialFormSchema), defaultValues: getFormValues(official) });
  const { mutate, isPending, error } = useOfficialMutation({
    sendChange: (connection, values: OfficialRequest) =>
      initialOfficial
        ? editOfficial(connection, initialOfficial.uid, buildOfficialEdit(initialOfficial, values))
        : addOfficial(connection, values),
    onSuccess({ uid, email }) {
      showConfirmation(official ? 'Official saved.' : `Official added. An invitation is on its way to ${email}.`);
      onClose();
      if (!official) void navigate({ pathname: `/staff/${uid}`, search });
    },
  });

  return (
    <FormDialog
      title={official ? 'Edit official' : 'Add official'}
      subtitle={official?.name ?? 'They get an email, and choose their own password.'}
      submitLabel={official ? 'Save' : 'Add and invite'}
      size={920}
      mutation={{ isPending, error: hasServerFieldErrors(form, error) ? null : error }}
      hasUnsavedInput={form.formState.isDirty}
      onSubmit={form.handleSubmit((values) =>
        mutate(values, { onError: (saveError) => showServerFieldErrors(form, saveError) }),
      )}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <Box display="grid" style={{ gridTemplateColumns: '5fr 3fr', gap: 32 }}>
          <ProfileFields />
          <PermissionsField />
        </Box>
        {official && <EditWarnings official={official} />}
      </FormProvider>
    </FormDialog>
  );
}

function getFormValues(official: Partial<Official> = {}): OfficialFormValues {
  return {
    name: official.name ?? '',
    designation: official.designation ?? '',
    username: official.username ?? '',
    mobile: official.mobile ?? '',
    email: official.email ?? '',
    department: official.department ?? '',
    wardNos: formatWardRanges(official.wardNos ?? []),
    permissions: official.permissions ?? [],
  };
}
