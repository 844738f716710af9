import { formatMobile, type StaffComplaint } from '@civic/contract';
import { Anchor, Text } from '@mantine/core';
import { PhoneIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import classes from './Reporter.module.css';

/** Account deletion empties `name` and `mobile`. */
export function Reporter({ name, mobile }: Pick<StaffComplaint, 'name' | 'mobile'>): ReactElement {
  return (
    <div role="group" aria-label="Reported by" className={classes.reporter}>
      {name === '' ? <Text c="dimmed">The resident has deleted their account.</Text> : <Text fw={600}>{name}</Text>}
      {mobile && (
        <Anchor href={`tel:+91${mobile}`} className={classes.mobile}>
          <PhoneIcon weight="bold" size={16} />
          {formatMobile(mobile)}
        </Anchor>
      )}
    </div>
  );
}
