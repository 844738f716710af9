import type { CommandCentre } from '../../src/integrations/commandCentre';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

const ALERT_NUMBER_OFFSET = 88_120;

/** Derives each ID from the alert's sequence number, so IDs are idempotent and unique across restarts. */
export function createFakeCommandCentre({ database, outages }: FakeContext): CommandCentre {
  return {
    async raiseAlert({ id }) {
      if (outages.commandCentre) throw createOutageError('commandCentre', outages);
      const { sequenceNo } = await database
        .selectFrom('sosAlerts')
        .select('sequenceNo')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { alertId: `SOS-${ALERT_NUMBER_OFFSET + Number(sequenceNo)}` };
    },
    updateAlert: () =>
      outages.commandCentre ? Promise.reject(createOutageError('commandCentre', outages)) : Promise.resolve(),
  };
}
