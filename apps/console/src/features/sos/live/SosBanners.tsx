import type { StaffSosAlert } from '@civic/contract';
import { UnstyledButton } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { CloudSlashIcon, SirenIcon, SpeakerSlashIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link, useMatch } from 'react-router';
import { useServices } from '../../../services';
import { ElapsedTime } from '../ElapsedTime';
import { TYPE_LABELS } from '../labels';
import { useUnacknowledgedAlerts } from '../queries';
import { useFeedState } from './feedState';
import classes from './SosBanners.module.css';
import { useIsSoundBlocked } from './useIsSoundBlocked';
import { useRepeatingSound } from './useRepeatingSound';

/** The banners and alarms above every page. */
export function SosBanners(): ReactElement | null {
  const feedState = useFeedState();
  return feedState && <OperatorBanners isConnectionLost={feedState === 'lost'} />;
}

function OperatorBanners({ isConnectionLost }: { isConnectionLost: boolean }): ReactElement {
  const { alarm } = useServices();
  const isSoundBlocked = useIsSoundBlocked();
  const [oldestAlert, ...otherAlerts] = useUnacknowledgedAlerts();
  useRepeatingSound('newAlert', oldestAlert !== undefined);
  useRepeatingSound('connectionLost', isConnectionLost && oldestAlert === undefined);
  useWindowEvent('click', alarm.unblockAudio);
  useWindowEvent('keydown', alarm.unblockAudio);

  return (
    <>
      {oldestAlert && <NewAlertBanner alert={oldestAlert} otherAlertCount={otherAlerts.length} />}
      {isConnectionLost && (
        <div role="alert" className={classes.connectionLost}>
          <CloudSlashIcon size={20} weight="bold" />
          SOS connection lost. New alerts may not appear. Reconnecting…
        </div>
      )}
      {isSoundBlocked && (
        <div role="alert" className={classes.soundBlocked}>
          <SpeakerSlashIcon size={20} weight="bold" />
          The browser is blocking sound, so you will not hear an SOS.
          <UnstyledButton className={classes.action} onClick={alarm.unblockAudio}>
            Turn on sound
          </UnstyledButton>
        </div>
      )}
    </>
  );
}

function NewAlertBanner({ alert, otherAlertCount }: { alert: StaffSosAlert; otherAlertCount: number }): ReactElement {
  const deskMatch = useMatch('/sos/:id?');
  return (
    <div className={classes.newAlert}>
      <SirenIcon size={20} weight="fill" />
      <div>
        {/* The elapsed time is outside the live region, which would otherwise be read out every second. */}
        <span role="alert">
          New SOS: {TYPE_LABELS[alert.type].toLowerCase()}
          {alert.address !== null && ` in ${alert.address}`}
        </span>
        , <ElapsedTime since={alert.raisedAt} /> ago
        {otherAlertCount > 0 && <span role="alert">, and {otherAlertCount} more waiting</span>}
      </div>
      {deskMatch?.params.id !== alert.id && (
        <Link to={`/sos/${alert.id}`} className={classes.action}>
          {deskMatch ? 'Show alert' : 'Open SOS desk'}
        </Link>
      )}
    </div>
  );
}
