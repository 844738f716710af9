import { formatCityTime, formatCoordinates, formatMobile, type StaffSosAlert } from '@civic/contract';
import { Anchor } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ElapsedTime } from '../ElapsedTime';
import { formatInterval, getAccuracyLabel, getAreaLabel } from '../labels';
import classes from './AlertFacts.module.css';
import { CopyAlertButton } from './CopyAlertButton';

export function AlertFacts({ alert }: { alert: StaffSosAlert }): ReactElement {
  const { name, mobile, lat, lng, locatedAt, acknowledgedAt, closedAt } = alert;
  return (
    <dl className={classes.facts}>
      <Fact label="Citizen">{name || 'Account deleted'}</Fact>
      <Fact label="Mobile">
        {mobile === null ? (
          'None'
        ) : (
          <Anchor href={`tel:+91${mobile}`} inherit>
            {formatMobile(mobile)}
          </Anchor>
        )}
      </Fact>
      <Fact label="Area">{getAreaLabel(alert)}</Fact>
      {lat !== null && lng !== null && (
        <Fact label={`Position, ${getAccuracyLabel(alert)}`}>{formatCoordinates({ lat, lng })}</Fact>
      )}
      {locatedAt && (
        <Fact label="Position age">
          <ElapsedTime since={locatedAt} />
        </Fact>
      )}
      <Fact label="Delivery delay">{formatInterval(alert.raisedAt, alert.createdAt)}</Fact>
      {acknowledgedAt && (
        <Fact label={`Acknowledged ${formatCityTime(acknowledgedAt, 'en')}`}>{alert.acknowledgedByName}</Fact>
      )}
      {closedAt && (
        <Fact label={`Closed after ${formatInterval(alert.createdAt, closedAt)}`}>{alert.closedByName}</Fact>
      )}
      {alert.status === 'Acknowledged' && (
        <Fact label="To pass on">
          <CopyAlertButton alert={alert} />
        </Fact>
      )}
    </dl>
  );
}

function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
