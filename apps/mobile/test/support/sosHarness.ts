import { getPhase } from '../../src/features/sos/delivery/localAlert';
import { createFakeDevice, dropResponse, injectFault } from './fakeDevice';
import { startSessionHarness } from './sessionHarness';
import { createSosCitizen, installAdjustableClock, listServerAlerts, RAISE_LINE } from './sos';

/** Runs a new citizen's SOS sender on a fake device, without screens. */
export async function startSender(settings = {}) {
  const citizen = await createSosCitizen();
  const device = createFakeDevice(settings);
  const advanceClock = installAdjustableClock(device);
  const harness = await startSessionHarness(citizen, device);
  const testContext = {
    ...harness,
    citizen,
    advanceClock,
    getSender: () => harness.getState().account.sosSender,
    getAlert: () => testContext.getSender().store.getState().alert,
    getPhase: () => getPhase(testContext.getAlert()),
    countAttempts: () => device.requestLines.filter((line) => line === RAISE_LINE).length,
    listServerAlerts: () => listServerAlerts(citizen),
    startHold: () => testContext.getSender().locator.requestFix(),
    chooseType: (type = 'dogBite') => testContext.getSender().raiseAlert(type, citizen.user),
    cancelAlert: () => testContext.getSender().cancelAlert(testContext.getAlert().id),

    /** Resolves when the first attempt has ended. */
    async raiseAlert(type) {
      await testContext.startHold();
      await testContext.chooseType(type);
    },

    restoreNetwork() {
      device.settings.setState({ network: 'online' });
      return testContext.getSender().synchronize();
    },
  };
  return testContext;
}

/** Afterwards the server has the alert, and the phone's `receipt` is null. */
export async function raiseWithLostResponse(testContext) {
  const removeFault = injectFault(testContext.device, RAISE_LINE, dropResponse);
  await testContext.raiseAlert();
  removeFault();
}
