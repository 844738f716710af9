import type { ReactElement } from 'react';
import { Link, type To } from 'react-router';
import { formatCount } from './formatQuantity';
import classes from './ViewChips.module.css';

interface View {
  label: string;
  count?: number;
  to: To;
  isCurrent: boolean;
}

export function ViewChips({ views }: { views: View[] }): ReactElement {
  return (
    <nav aria-label="Views" className={classes.chips}>
      {views.map(({ label, count, to, isCurrent }) => (
        <Link key={label} to={to} aria-current={isCurrent} className={classes.chip}>
          {label} {count !== undefined && formatCount(count)}
        </Link>
      ))}
    </nav>
  );
}
