import { PERMISSIONS } from '@civic/contract';

// A caller named after a permission is an official who has only that permission.
export const OFFICIALS = ['official', ...PERMISSIONS];
export const USERS = ['citizen', ...OFFICIALS];
export const EVERYONE = ['guest', ...USERS];
