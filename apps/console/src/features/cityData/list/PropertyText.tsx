import type { ReactElement } from 'react';
import { detectLanguage } from '../../../ui/detectLanguage';
import { TextWithEmails } from '../../../ui/TextWithEmails';

/** The value of a record's property, in either script. */
export function PropertyText({ text }: { text: string }): ReactElement {
  return (
    <span lang={detectLanguage(text)}>
      <TextWithEmails text={text} />
    </span>
  );
}
