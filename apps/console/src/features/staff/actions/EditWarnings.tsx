import { emailSchema, hasPermission, type Official, type OfficialFormValues } from '@civic/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '../../../ui/Notice';
import { useOfficial } from '../../session/officialContext';

/** States the consequences of the unsaved changes to `official`. */
export function EditWarnings({ official }: { official: Official }): ReactElement {
  const { control } = useFormContext<OfficialFormValues>();
  const [emailText, permissions] = useWatch({ control, name: ['email', 'permissions'] });
  const email = emailSchema.safeParse(emailText).data ?? official.email;
  const isCurrentOfficial = useOfficial().uid === official.uid;

  return (
    <>
      {email !== official.email && (
        <Notice tone="warning" title="Whoever reads the new address can set the password">
          {official.state === 'invited'
            ? 'A new invitation goes there, and the earlier code stops working.'
            : `The change is logged, and ${official.email} is told of it.`}
        </Notice>
      )}
      {isCurrentOfficial && !hasPermission({ permissions }, 'manageStaff') && (
        <Notice tone="warning" title="You will lose this page">
          Only another official who manages staff can give it back.
        </Notice>
      )}
    </>
  );
}
