import type { ReactElement, ReactNode } from 'react';
import classes from './PropertyList.module.css';

export function PropertyList({ properties }: { properties: [label: string, value: ReactNode][] }): ReactElement {
  return (
    <dl className={classes.properties}>
      {properties.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value || 'None'}</dd>
        </div>
      ))}
    </dl>
  );
}
