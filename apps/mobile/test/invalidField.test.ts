/** @isolated Changes the mocks of React Native's layout and focus methods. */
import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import { fillField, pressButton, renderApp } from './support/renderApp';

/** Submits the empty registration form with the focus in the field `focusedLabel`. Only the username is valid. */
async function submitWithFocusIn(focusedLabel) {
  renderApp({ path: '/register' });
  await fillField('Username', 'lakshmi_rao');
  // React Native's preset mocks these methods, and has no layout or focus.
  TextInput.prototype.isFocused.mockImplementation(function () {
    return this.props['aria-label'] === focusedLabel;
  });
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 408));
  ScrollView.prototype.scrollTo.mockClear();
  await pressButton('Create account');
  await screen.findAllByRole('alert');
}

test('a failed submission does not scroll to a valid field, or to one without the focus', async () => {
  await submitWithFocusIn('Username');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalledWith({ y: 400, animated: false });
});

test('a failed submission scrolls the focused, invalid field to the top', async () => {
  await submitWithFocusIn('Email');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400, animated: false }));
});
