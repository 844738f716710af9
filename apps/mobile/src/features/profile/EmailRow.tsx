import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { DetailRow } from '../../ui/DetailRow';

export function EmailRow({ label, email }: { label: string; email: string }): ReactElement {
  // The zero-width space makes a long address wrap before its domain, instead of in the middle of a word.
  const text = email.replace('@', '\u200b@');
  return <DetailRow icon={EnvelopeSimpleIcon} label={label} text={text} />;
}
