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

export async function submitRegistration({ name, mobile, email, username, password, repeatedPassword = password }) {
  await pressButton('Register');
  await fillField('Name', name);
  await fillField('Mobile number', mobile);
  await chooseArea();
  await fillField('Email', email);
  await fillField('Username', username);
  await fillField('Password', password);
  await fillField('Repeat password', repeatedPassword);
  await pressButton('Create account');
}
