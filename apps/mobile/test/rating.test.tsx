import { getComplaint } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { createCitizen, createResolvedComplaint, reportIssue } from './support/api';
import { failRequest, injectFault } from './support/fakeDevice';
import { pressButton, pressControl, renderSignedInApp } from './support/renderApp';

async function renderResolvedComplaint() {
  const { citizen, complaint, path } = await createResolvedComplaint();
  const device = await renderSignedInApp(citizen, { path });
  return { citizen, complaint, device };
}

test('stores the last of several taps', async () => {
  const { citizen, complaint } = await renderResolvedComplaint();

  await pressControl('radio', '2 stars');
  await pressControl('radio', '4 stars');
  await screen.findByRole('radio', { name: '4 stars', checked: true });
  await screen.findByText('Thank you for your rating.');

  expect(await getComplaint(citizen.connection, complaint.id)).toMatchObject({ rating: 4 });
});

test('sends a failed rating again on "Try again"', async () => {
  const { citizen, complaint, device } = await renderResolvedComplaint();
  const removeFault = injectFault(device, `PUT /complaints/${complaint.id}/rating`, failRequest);
  await pressControl('radio', '3 stars');
  await screen.findByText('Your rating was not sent.');

  removeFault();
  await pressButton('Try again');
  await screen.findByText('Thank you for your rating.');

  expect(await getComplaint(citizen.connection, complaint.id)).toMatchObject({ rating: 3 });
});

test('asks for no rating while the complaint is open', async () => {
  const citizen = await createCitizen();
  await renderSignedInApp(citizen, { path: `/complaint/${(await reportIssue(citizen)).id}` });

  await screen.findByText('You wrote');

  expect(screen.queryByRole('radio', { name: '1 star' })).toBeNull();
});
