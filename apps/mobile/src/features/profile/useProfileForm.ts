import { formatMobile, type ProfileRequest, profileRequestSchema, updateProfile } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection } from '../../session/useSession';
import { type AccountForm, useAccountForm } from '../accounts/useAccountForm';
import { closeWithToast } from './closeWithToast';
import { useStoreUser } from './useStoreUser';

export function useProfileForm(): AccountForm<ProfileRequest> {
  const { t } = useTranslation();
  const { name, mobile, areaId } = useAccount().user;
  const connection = useConnection();
  const storeUser = useStoreUser();

  return useAccountForm({
    schema: profileRequestSchema,
    defaultValues: { name, mobile: mobile === null ? '' : formatMobile(mobile), areaId: areaId ?? '' },
    sendRequest: async (request) => storeUser(await updateProfile(connection, request)),
    onSuccess: () => closeWithToast(t('profile.detailsSaved')),
  });
}
