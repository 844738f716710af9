import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { DetailRow } from '../../ui/DetailRow';
import { allowWrapBeforeDomain } from '../accounts/emailWrapping';

export function EmailRow({ label, email }: { label: string; email: string }): ReactElement {
  return <DetailRow icon={EnvelopeSimpleIcon} label={label} text={allowWrapBeforeDomain(email)} />;
}
