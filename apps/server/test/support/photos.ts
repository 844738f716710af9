import { uploadPhoto } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { fetchRaw } from './http';

export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function uploadBytes(user, bytes, id = randomUUID()) {
  return uploadPhoto(user.connection, { id, file: new Blob([bytes]) });
}

export async function uploadTestPhoto(user, id = randomUUID()) {
  return uploadBytes(user, await createImage().jpeg().toBuffer(), id);
}

export async function downloadBytes(user, url) {
  const response = await fetchRaw(user.connection, url);
  if (!response.ok) throw new Error(`GET ${url} failed: status=${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
