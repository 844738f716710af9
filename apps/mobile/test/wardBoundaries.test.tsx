import { screen } from '@testing-library/react-native';
import { convertToFormValues } from '../src/features/reporting/formValues';
import { createCitizen } from './support/api';
import { createFakeDevice, injectFault } from './support/fakeDevice';
import { fillField, pressButton, pressControl, renderSignedInApp, restartApp } from './support/renderApp';

/** The area centre nearest to the fake position is MVP Colony, in ward 18. */
const CONTAINING_WARD = {
  address: { formatted: 'Adarsh Nagar, Ward 17', suburb: 'Ward 17', postcode: '530017' },
  areaId: 'adarsh-nagar',
  wardNo: 17,
};

/** Replaces the geocoding response, because saved boundaries would change the wards of other tests on this server. */
async function renderInsideWard17(path = '/') {
  const device = createFakeDevice();
  injectFault(device, 'GET /geocode', () => ({ status: 200, text: async () => JSON.stringify(CONTAINING_WARD) }));
  return renderSignedInApp(await createCitizen(), { device, path });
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

test("a restored form keeps a picked area that is nearest to the pin but outside the server's ward", async () => {
  const device = await renderInsideWard17('/report-sanitation');
  await pressButton('Area: Adarsh Nagar, Ward 17');
  await fillField(/^Search/, 'MVP');
  await pressControl('radio', /^MVP Colony/);

  restartApp(device, '/report-sanitation');

  await screen.findAllByText('Adarsh Nagar, Ward 17');
  expect(await screen.findByRole('button', { name: /^Area: .*Ward/ })).toHaveAccessibleName(
    'Area: MVP Colony, Ward 18',
  );
});

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('a draft with isAreaPicked=%s is edited with isAreaPicked=%s', (isAreaPicked, expected) => {
  const content = { kind: 'sanitation', areaId: 'mvp-colony', lat: 17.74, lng: 83.33 };

  const values = convertToFormValues({ id: 'draft', payload: { content, isAreaPicked }, photos: [] });

  expect(values.isAreaPicked).toBe(expected);
});
