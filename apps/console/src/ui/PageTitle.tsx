import { createContext, type ReactElement, use } from 'react';

/** Text that precedes every page's title, where it is visible while another tab is in front. */
export const TitlePrefixContext = createContext('');

/** Sets the document's title. Only one may be rendered at a time. */
export function PageTitle({ title }: { title: string }): ReactElement {
  return <title>{`${use(TitlePrefixContext)}${title} · City console`}</title>;
}
