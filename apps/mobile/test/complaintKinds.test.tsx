import { screen } from '@testing-library/react-native';
import { listServerComplaints, reportBin } from './support/api';
import { openFromHome, openSanitationForm, waitForComplaint } from './support/complaintForms';
import { changeSettings, fillField, pressButton, pressControl, restartApp } from './support/renderApp';

async function movePinToArea(areaName) {
  await pressButton('Move pin');
  await pressButton('Choose an area');
  await pressControl('radio', areaName);
  await pressButton('Use this spot');
}

describe('service request', () => {
  test('returns a request ID for the adjusted pin', async () => {
    const { citizen } = await openFromHome('Requests');
    await pressControl('radio', 'New drain');
    await movePinToArea(/Adarsh Nagar/);
    await fillField('Tell us more', 'The lane floods in every rain.');

    await pressButton('Submit request');

    expect(await waitForComplaint(citizen)).toMatchObject({ kind: 'request', category: 'newDrain', wardNo: 17 });
    expect(screen.getByText('Request ID')).toBeOnTheScreen();
  });
});

describe('bin', () => {
  test('reports a foreign code and does not open it', async () => {
    const { device } = await openFromHome('Scan bin');

    await pressButton(/^foreign code$/i);

    expect(await screen.findByText('Not a city bin code')).toBeOnTheScreen();
    expect(device.systemActions).toEqual([]);
  });

  test('accepts a typed number after an unknown code', async () => {
    await openFromHome('Scan bin');
    await pressButton(/^foreign code$/i);
    await screen.findByText('Not a city bin code');

    await pressButton('Type the bin number');
    await fillField('Bin number', '17-006');
    await pressButton('Find bin');

    expect(await screen.findByText('Bin 17-006')).toBeOnTheScreen();
  });

  test('accepts a typed number when the camera is denied', async () => {
    await openFromHome('Scan bin', { camera: 'denied' });
    await screen.findByText('The camera is not allowed');

    await pressButton('Type the bin number');
    await fillField('Bin number', '17 006');
    await pressButton('Find bin');

    expect(await screen.findByText('Bin 17-006')).toBeOnTheScreen();
  });

  test('shows the earlier complaint instead of the form within 12 hours', async () => {
    const { citizen } = await openFromHome('Scan bin');
    const { complaintId } = await reportBin(citizen, '18-032');

    await pressButton(/^city bin$/i);

    expect(await screen.findByText(`Bin · ${complaintId}`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask for clearance' })).toBeNull();
  });

  test('makes an offline scan of any code a draft', async () => {
    await openFromHome('Scan bin', { network: 'offline' });
    await pressButton(/^foreign code$/i);
    await screen.findByText('Code not checked yet');

    await pressButton('Ask for clearance');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('shows the earlier complaint when a draft turns out to be a second report', async () => {
    const { citizen, device } = await openFromHome('Scan bin', { network: 'offline' });
    const { complaintId } = await reportBin(citizen, '18-032');
    await pressButton(/^city bin$/i);
    await pressButton('Ask for clearance');
    await screen.findByText('Waiting to send');

    await changeSettings(device, { network: 'online' });

    expect(await screen.findByText(`Bin · ${complaintId}`)).toBeOnTheScreen();
  });
});

describe('sanitation', () => {
  async function addPhotoAndSubmit() {
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Submit complaint');
  }

  test('says that neighbours see the photos', async () => {
    await openSanitationForm();

    expect(screen.getByText(/^Neighbours see your photos/)).toBeOnTheScreen();
  });

  test('sends the prefilled name with an edited mobile number', async () => {
    const { citizen } = await openSanitationForm();
    await fillField('Mobile number', '+91 98480 22338');
    await fillField('Landmark', 'Park gate');

    await addPhotoAndSubmit();

    expect(await waitForComplaint(citizen)).toMatchObject({
      category: 'garbageDump',
      name: 'Lakshmi Rao',
      mobile: '9848022338',
      landmark: 'Park gate',
    });
  });

  test('moves the area with the pin', async () => {
    await openSanitationForm();

    await movePinToArea(/Adarsh Nagar/);

    expect(await screen.findByRole('button', { name: 'Area: Adarsh Nagar, Ward 17' })).toBeOnTheScreen();
  });

  test('keeps a picked area when the pin moves', async () => {
    const { citizen } = await openSanitationForm();
    await pressButton('Area: MVP Colony, Ward 18');
    await pressControl('radio', /Abid Nagar/);

    await movePinToArea(/Adarsh Nagar/);
    await addPhotoAndSubmit();

    expect(await waitForComplaint(citizen)).toMatchObject({ locality: 'Abid Nagar', wardNo: 44 });
  });

  test('sends an offline complaint after a restart', async () => {
    const { citizen, device } = await openSanitationForm();
    await changeSettings(device, { network: 'offline' });
    await addPhotoAndSubmit();
    await screen.findByText('Waiting to send');

    restartApp(device, '/complaints');
    await screen.findByText('Waiting to send');
    await changeSettings(device, { network: 'online' });

    await screen.findByText(/^Sanitation · GR-/);
    expect(await listServerComplaints(citizen)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  });

  test("filters the locality's feed by status", async () => {
    await openFromHome('Sanitation');
    await screen.findByText('Sanitation in MVP Colony');
    await screen.findAllByRole('button', { name: /^Photo 1/ });

    await pressControl('radio', 'Reopened');

    expect(await screen.findByText('None with this status')).toBeOnTheScreen();
  });
});
