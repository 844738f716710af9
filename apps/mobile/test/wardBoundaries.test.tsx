import { screen } from '@testing-library/react-native';
import { createCitizen } from './support/api';
import { createFakeDevice, injectFault } from './support/fakeDevice';
import { pressButton, renderSignedInApp } from './support/renderApp';

/** The area centre nearest to the fake position is MVP Colony, in ward 18. */
const CONTAINING_WARD = {
  address: { formatted: 'Adarsh Nagar, Ward 17', suburb: 'Ward 17', postcode: '530017' },
  areaId: 'adarsh-nagar',
  wardNo: 17,
};

/** Replaces the geocoding response, because saved boundaries would change the wards of other tests on this server. */
async function renderInsideWard17() {
  const device = createFakeDevice();
  injectFault(device, 'GET /geocode', () => ({ status: 200, text: async () => JSON.stringify(CONTAINING_WARD) }));
  await renderSignedInApp(await createCitizen(), { device });
}

test("the location card shows the server's ward, not the nearest area's", async () => {
  await renderInsideWard17();

  await pressButton('Requests');

  expect(await screen.findByText('Adarsh Nagar, Ward 17')).toBeOnTheScreen();
});

test("the sanitation form is prefilled with the area of the server's ward", async () => {
  await renderInsideWard17();

  await pressButton('Sanitation');
  await pressButton('Report a sanitation problem');

  expect(await screen.findByRole('button', { name: 'Area: Adarsh Nagar, Ward 17' })).toBeOnTheScreen();
});
