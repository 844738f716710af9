import { PASSWORD } from './api';
import { fillField, pressButton, pressControl } from './renderApp';

export async function chooseArea() {
  await pressButton('Area: Choose an area');
  await fillField('Search by name or ward', 'mvp');
  await pressControl('radio', /MVP Colony/);
}

export async function submitSignIn(identifier, password = PASSWORD) {
  await pressButton('Sign in');
  await fillField('Username or email', identifier);
  await fillField('Password', password);
  await pressButton('Sign in');
}
