import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fakeDevice';
import { renderFilledForm, submitComplaint } from '../support/issueForm';
import { pressButton } from '../support/renderApp';

test('sends photos from the camera and the gallery', async () => {
  const { citizen } = await renderFilledForm();

  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 2' });

  expect((await submitComplaint(citizen)).photoUrls).toHaveLength(2);
});

test('offers no fourth photo', async () => {
  await renderFilledForm();

  for (const position of [1, 2, 3]) {
    await pressButton('Gallery');
    await screen.findByRole('button', { name: `Remove photo ${position}` });
  }

  expect(screen.queryByRole('button', { name: /Camera|Gallery/ })).toBeNull();
});

test('does not send a removed photo', async () => {
  const { citizen } = await renderFilledForm();
  await pressButton('Gallery');

  await pressButton('Remove photo 1');

  expect((await submitComplaint(citizen)).photoUrls).toEqual([]);
});

test('reports a photo that cannot be decoded', async () => {
  const device = createFakeDevice();
  const { openDirectory } = device.services.photos;
  device.services.photos.openDirectory = (uid) => ({
    ...openDirectory(uid),
    importPhoto: () => Promise.reject(new Error('Decoding failed')),
  });
  await renderFilledForm(device);

  await pressButton('Gallery');

  expect(await screen.findByText('That photo could not be added. Please try another.')).toBeOnTheScreen();
});

test('opens the system settings for a blocked camera', async () => {
  const { device } = await renderFilledForm(createFakeDevice({ camera: 'blocked' }));

  await pressButton('Camera');
  await pressButton('Open settings');

  await waitFor(() => expect(device.systemActions).toEqual(['openSettings']));
});
