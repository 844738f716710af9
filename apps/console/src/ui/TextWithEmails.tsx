import { Fragment, type ReactElement } from 'react';

/** Matches before an @, and before each dot of the same word except those of an ending such as ".org" or ".gov.in". */
const BREAK_POSITION_PATTERN = /(?=@|\.\S*@)|(?=\.[\w-]{4,}\.\w)(?<=@\S*)/;

/** Lets the email addresses in `text` wrap between their parts. A browser treats an address as one word. */
export function TextWithEmails({ text }: { text: string }): ReactElement[] {
  return text.split(BREAK_POSITION_PATTERN).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {part}
    </Fragment>
  ));
}
