/* global btoa */
import { api } from './client';

// String.fromCharCode takes its bytes as arguments, of which there is a limit.
const CHUNK_BYTES = 8192;

/** One of the server's private images, all JPEGs, as a data URI. */
export async function fetchPrivateImage(path, signal) {
  const bytes = new Uint8Array(
    await api.get(path, {
      signal,
      responseType: 'arraybuffer',
      headers: { 'Cache-Control': 'no-store' },
    }),
  );
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    binary += String.fromCharCode(
      ...bytes.subarray(start, start + CHUNK_BYTES),
    );
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}
