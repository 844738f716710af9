import type { ReactElement } from 'react';

/** Sets the document's title. Only one may be rendered at a time. */
export function PageTitle({ title }: { title: string }): ReactElement {
  return <title>{`${title} · City console`}</title>;
}
