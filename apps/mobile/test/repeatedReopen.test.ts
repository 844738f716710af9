import { screen } from '@testing-library/react-native';
import { createResolvedComplaint } from './support/api';
import { dropResponse, injectFault } from './support/fakeDevice';
import { fillField, pressButton, renderSignedInApp } from './support/renderApp';

test.each([
  ['Still full. ', 'Complaint reopened'],
  ['Still full, and it smells.', 'The city had already received this, so your changes were not sent.'],
])('after a lost response to "Still full.", a reopen with "%s" says: %s', async (reason, expectedMessage) => {
  const { citizen, complaint, path } = await createResolvedComplaint();
  const device = await renderSignedInApp(citizen, { path });
  const removeFault = injectFault(device, `POST /complaints/${complaint.id}/reopen`, dropResponse);
  await pressButton('Not fixed? Reopen');
  await fillField('In your own words', 'Still full.');
  await pressButton('Reopen complaint');
  await screen.findByText(/Could not reach the city’s server/);
  removeFault();

  await fillField('In your own words', reason);
  await pressButton('Reopen complaint');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
