import type { ReactElement, ReactNode } from 'react';
import classes from './PropertyList.module.css';
import { TextWithEmails } from './TextWithEmails';

export function PropertyList({ properties }: { properties: [label: string, value: ReactNode][] }): ReactElement {
  return (
    <dl className={classes.properties}>
      {properties.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value && typeof value === 'string' ? <TextWithEmails text={value} /> : value || 'None'}</dd>
        </div>
      ))}
    </dl>
  );
}
