import { Buffer } from 'node:buffer';
import {
  backend,
  device,
  network,
  renderHookInApp,
  sleep,
  waitFor,
  wake,
} from '../../test/support/app';
import { api } from '../api/client';
import { appendPhoto, takePhoto } from '../services/camera';
import { useUser } from './account';
import { usePrivateImage } from './privateImage';

async function submitId() {
  const sam = await backend.world.addCustomer({ verifyStatus: 'none' });
  await renderHookInApp(useUser, { as: sam });
  const form = new FormData();
  for (const [name, bytes] of Object.entries(await backend.images.idPhotos())) {
    device.queuePhotos(bytes);
    appendPhoto(form, name, await takePhoto());
  }
  const onUploadProgress = jest.fn();
  const submission = await api.post('/id-submissions', form, {
    onUploadProgress,
  });
  expect(onUploadProgress).toHaveBeenCalled();
  return `/id-submissions/${submission.id}/front`;
}

test('a private image is a data URI, fetched once, and never on disk', async () => {
  const path = await submitId();
  const reviewer = await backend.world.addReviewer();
  const image = await renderHookInApp(() => usePrivateImage(path), {
    as: reviewer,
  });
  await waitFor(() => expect(image.current.data).toBeDefined());
  const { body } = await backend.as(reviewer).get(path);
  const base64 = Buffer.from(body).toString('base64');
  expect(image.current.data).toBe(`data:image/jpeg;base64,${base64}`);

  const refresh = network.holdAnswer('GET /me');
  sleep();
  wake();
  await refresh.answered;
  expect(network.calls().filter(call => call.endsWith(path))).toHaveLength(1);
  expect(JSON.stringify([...device.storage])).not.toContain('base64');
});

test('an image that is not for this user is an error', async () => {
  const path = await submitId();
  const image = await renderHookInApp(() => usePrivateImage(path), {
    as: await backend.world.addDriver(),
  });
  await waitFor(() => expect(image.current.error?.code).toBe('not_found'));
});
