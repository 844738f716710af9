import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import {
  type ChangeEmailRequest,
  type ChangePasswordRequest,
  type DeleteAccountRequest,
  type ForgotPasswordRequest,
  type LanguageRequest,
  type ProfileRequest,
  type RegisterRequest,
  type ResetPasswordRequest,
  type Session,
  sessionSchema,
  type SignInRequest,
  type User,
  userSchema,
} from './schemas';

export function registerCitizen(connection: Connection, body: RegisterRequest): Promise<Session> {
  return sendRequest(connection, { method: 'POST', path: '/auth/register', body }, sessionSchema);
}

export function signIn(connection: Connection, body: SignInRequest): Promise<Session> {
  return sendRequest(connection, { method: 'POST', path: '/auth/login', body }, sessionSchema);
}

/** Starts an official's cookie session. The token is never exposed to scripts. */
export function signInToConsole(connection: Connection, body: SignInRequest): Promise<User> {
  return sendRequest(connection, { method: 'POST', path: '/auth/console-login', body }, userSchema);
}

export function signOut(connection: Connection): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: '/auth/logout' }, z.void());
}

export function getCurrentUser(connection: Connection): Promise<User> {
  return sendRequest(connection, { method: 'GET', path: '/me' }, userSchema);
}

export function updateProfile(connection: Connection, body: ProfileRequest): Promise<User> {
  return sendRequest(connection, { method: 'POST', path: '/me/profile', body }, userSchema);
}

export function updateLanguage(connection: Connection, body: LanguageRequest): Promise<User> {
  return sendRequest(connection, { method: 'POST', path: '/me/language', body }, userSchema);
}

export function changeEmail(connection: Connection, body: ChangeEmailRequest): Promise<User> {
  return sendRequest(connection, { method: 'POST', path: '/auth/change-email', body }, userSchema);
}

/** Revokes the user's other sessions. */
export function changePassword(connection: Connection, body: ChangePasswordRequest): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: '/auth/change-password', body }, z.void());
}

/** Succeeds whether or not an account has `body.email`. */
export function requestPasswordReset(connection: Connection, body: ForgotPasswordRequest): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: '/auth/forgot', body }, z.void());
}

/** Revokes all of the user's sessions. */
export function resetPassword(connection: Connection, body: ResetPasswordRequest): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: '/auth/reset', body }, z.void());
}

export function deleteAccount(connection: Connection, body: DeleteAccountRequest): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: '/auth/delete-account', body }, z.void());
}
