import { acknowledgeSosAlert } from '@civic/contract';
import { getCancellationState } from '../../src/features/sos/delivery/localAlert';
import { replaceResponse } from '../support/cityInformation';
import { failRequest, injectFault } from '../support/fakeDevice';
import { getOperator, RAISE_LINE } from '../support/sos';
import { raiseWithLostResponse, startSender } from '../support/sosHarness';

describe('stopping', () => {
  test('sends no further attempt', async () => {
    const { raiseAlert, cancelAlert, restoreNetwork, listServerAlerts } = await startSender({ network: 'offline' });
    await raiseAlert();

    await cancelAlert();
    await restoreNetwork();

    expect(await listServerAlerts()).toEqual([]);
  });

  test('cancels an alert that had arrived, even after a restart', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);
    testContext.device.settings.setState({ network: 'offline' });
    await testContext.cancelAlert();

    await testContext.restart();
    await testContext.restoreNetwork();

    expect(await testContext.listServerAlerts()).toMatchObject([{ status: 'Cancelled' }]);
  });

  test('cancels the stopped alert and not the one that follows it', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);
    testContext.device.settings.setState({ network: 'offline' });
    await testContext.cancelAlert();
    await testContext.raiseAlert('medical');

    await testContext.restoreNetwork();

    expect(await testContext.listServerAlerts()).toMatchObject([
      { type: 'medical', status: 'Sent' },
      { type: 'dogBite', status: 'Cancelled' },
    ]);
  });

  test('cancels an attempt that reaches the server after its cancellation', async () => {
    const { device, raiseAlert, cancelAlert, getSender, listServerAlerts } = await startSender();
    const fault = jest.fn(failRequest);
    injectFault(device, RAISE_LINE, fault);
    await raiseAlert();
    await cancelAlert();

    const [sendDelayedRequest] = fault.mock.lastCall;
    await (await sendDelayedRequest()).text();
    await getSender().synchronize();

    expect(await listServerAlerts()).toMatchObject([{ status: 'Cancelled' }]);
  });

  test('resumes polling if the cancellation came too late', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);
    const { id } = testContext.getAlert();
    await acknowledgeSosAlert((await getOperator()).connection, id);
    jest.useFakeTimers({ advanceTimers: true });
    await testContext.cancelAlert();
    testContext.device.requestLines.length = 0;

    await jest.advanceTimersByTimeAsync(10_000);

    expect(testContext.device.requestLines).toContain(`GET /sos-alerts/${id}`);
  });

  test('drops the cancellation of an alert that never arrived', async () => {
    const { raiseAlert, cancelAlert, advanceClock, restoreNetwork, getSender } = await startSender({
      network: 'offline',
    });
    await raiseAlert();
    await cancelAlert();

    advanceClock(60_000);
    await restoreNetwork();

    expect(getSender().cancellationQueue.store.getState().cancellations).toEqual([]);
  });
});

test('ignores a late response that predates a false alarm report', async () => {
  const { device, raiseAlert, cancelAlert, getAlert, getSender } = await startSender();
  await raiseAlert();
  await acknowledgeSosAlert((await getOperator()).connection, getAlert().id);
  await getSender().synchronize();
  const { id, receipt: earlierReceipt } = getAlert();
  await cancelAlert();

  replaceResponse(device, `GET /sos-alerts/${id}`, earlierReceipt);
  await getSender().synchronize();

  expect(getCancellationState(getAlert())).toBe('tooLate');
});
