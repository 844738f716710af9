import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import {
  type RegisterRequest,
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
