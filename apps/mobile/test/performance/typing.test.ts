import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCitizen, createOfficer, reportIssue } from '../support/api';
import { assignToOfficer } from '../support/assignment';
import { createDeviceWithStreetMap, DESCRIPTION } from '../support/issueForm';
import { pressButton, renderSignedInApp, waitForQueries } from '../support/renderApp';

/** `PinMap` is called in each render of the map, and `getUri` in each render of a photo. */
async function renderWithRenderSpies(session, path) {
  const { device, PinMap } = createDeviceWithStreetMap();
  const photoDirectory = device.services.photos.openDirectory(session.user.uid);
  const getUri = jest.spyOn(photoDirectory, 'getUri');
  device.services.photos.openDirectory = () => photoDirectory;
  await renderSignedInApp(session, { device, path });
  return { PinMap, getUri };
}

async function addPhoto() {
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await waitFor(() => expect(screen.queryByLabelText('Preparing the photo…')).not.toBeOnTheScreen());
}

/** Types a first character, leaves the field so that each later change is validated, and completes the text. */
async function countRendersWhileTyping(label, renderSpies) {
  await waitForQueries();
  for (const spy of renderSpies) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, 'W'));
  await act(async () => fireEvent(input, 'blur'));
  await act(async () => fireEvent.changeText(input, DESCRIPTION));
  return renderSpies.map((spy) => spy.mock.calls.length);
}

test.each([
  ['/report-issue', 'What is wrong?'],
  ['/service-request', 'Tell us more'],
  ['/report-sanitation', 'Details'],
  ['/report-sanitation', 'Mobile number'],
])('on %s, typing in "%s" renders neither the map nor the photos', async (path, label) => {
  const { PinMap, getUri } = await renderWithRenderSpies(await createCitizen(), path);
  await screen.findByText('Accurate to 12 m');
  await screen.findAllByText('MVP Colony, Ward 18');
  await addPhoto();

  expect(await countRendersWhileTyping(label, [PinMap, getUri])).toEqual([0, 0]);
});

test("typing a bin complaint's note renders neither the map nor the photos", async () => {
  const { PinMap, getUri } = await renderWithRenderSpies(await createCitizen(), '/scan-bin');
  await pressButton(/^city bin$/i);
  await screen.findByText('Bin 18-032');
  await addPhoto();

  expect(await countRendersWhileTyping('Note', [PinMap, getUri])).toEqual([0, 0]);
});

test("typing an official's remark does not render the photo", async () => {
  const officer = await createOfficer();
  const { id } = await assignToOfficer(await reportIssue(await createCitizen()), officer);
  const { getUri } = await renderWithRenderSpies(officer, `/update-task?id=${id}`);
  await addPhoto();

  expect(await countRendersWhileTyping('Remark', [getUri])).toEqual([0]);
});
