import type { Dependencies } from '../../dependencies';
import { createCallRecorder } from './callRecorder';

/** Returns `base` with a `callRecorder`, and with clients that report every call to it. */
export function addCallRecording<Base extends Omit<Dependencies, 'callRecorder'>>(base: Base): Base & Dependencies {
  const { commandCentre, grievanceSystem, portal, taxSystem, sensorFeed, mailer, pushService } = base;
  const callRecorder = createCallRecorder(base);
  const { recordCall } = callRecorder;

  const dependencies: Dependencies = {
    ...base,
    callRecorder,
    commandCentre: {
      raiseAlert: (...args) => recordCall('commandCentre', commandCentre.raiseAlert(...args)),
      updateAlert: (...args) => recordCall('commandCentre', commandCentre.updateAlert(...args)),
    },
    grievanceSystem: {
      registerGrievance: (...args) => recordCall('grievance', grievanceSystem.registerGrievance(...args)),
    },
    portal: {
      verifyCredentials: (...args) => recordCall('portal', portal.verifyCredentials(...args)),
      isUsernameTaken: (...args) => recordCall('portal', portal.isUsernameTaken(...args)),
    },
    taxSystem: { findAssessment: (...args) => recordCall('tax', taxSystem.findAssessment(...args)) },
    sensorFeed: { fetchReadings: () => recordCall('sensors', sensorFeed.fetchReadings()) },
    mailer: { ...mailer, sendMail: (...args) => recordCall('mail', mailer.sendMail(...args)) },
    pushService: pushService && {
      ...pushService,
      sendMessages: (messages) => recordCall('push', pushService.sendMessages(messages)),
      getReceipts: (ticketIds) => recordCall('push', pushService.getReceipts(ticketIds)),
    },
  };
  return { ...base, ...dependencies };
}
