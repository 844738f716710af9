import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import { createCitizen } from './support/api';
import { pressButton, renderSignedInApp } from './support/renderApp';

test('a failed submission scrolls the focused, invalid field to the top', async () => {
  await renderSignedInApp(await createCitizen(), { path: '/health-form' });
  await screen.findByLabelText('Age');
  // React Native's preset mocks these methods, and has no layout or focus.
  TextInput.prototype.isFocused.mockReturnValue(true);
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 408));

  await pressButton('Save update');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400, animated: false }));
});
