// First, since axios looks for XMLHttpRequest as it loads.
import { answerRequests } from '../../../test/app/nativeNetwork';
import { Refusal } from '@quadhop/contract';
import { photos } from '@/device/photos';
import { Unreachable } from './backend';
import { createHttpBackend } from './httpBackend';
import { newKey } from './keys';
import { uploadPhoto } from './uploadPhoto';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn((_folder, name) => ({ exists: !name.startsWith('gone'), uri: `file:///photos/${name}` })),
}));
jest.useRealTimers();

const backend = createHttpBackend('https://quadhop.invalid/');
const { call, photoSource } = backend.withToken('secret');

test('a photo reaches the native side as a file part, which sets its own content type', async () => {
  const requests = answerRequests(() => [200, { ok: true }]);
  const key = newKey();
  expect(await uploadPhoto(call, photos, key)).toBe(key);

  expect(requests).toMatchObject([
    {
      method: 'PUT',
      url: `https://quadhop.invalid/api/photos/${key}`,
      headers: { authorization: 'Bearer secret' },
      data: {
        formData: [
          {
            uri: expect.stringContaining(`file:///photos/${key}`),
            headers: {
              'content-type': 'image/jpeg',
              'content-disposition': expect.stringContaining('name="photo"; filename='),
            },
          },
        ],
      },
    },
  ]);
  expect(requests[0].headers).not.toHaveProperty('content-type');
});

test('a photo that is no longer on the phone is refused, and nothing is sent', async () => {
  const requests = answerRequests(() => [200, { ok: true }]);
  await expect(uploadPhoto(call, photos, 'gone')).rejects.toMatchObject({ code: 'photo_missing' });
  expect(requests).toEqual([]);
});

test.each([
  [{ code: 'amount_changed', message: 'It is $2.00 now', amountCents: 200 }, 'amount_changed'],
  [{ code: 'from_a_newer_server', message: 'Not today' }, 'invalid'],
])('the refusal %j keeps its message and details', async (body, code) => {
  answerRequests(() => [409, body]);
  const refusal = await call('getMe').catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.body).toEqual({ ...body, code });
});

test.each([
  ['no answer', null],
  ['a proxy’s error page', [502, '<h1>Bad gateway</h1>']],
  ['a Wi-Fi sign-in page', [200, '<h1>Welcome to campus Wi-Fi</h1>']],
])('%s means that the server is unreachable', async (_case, answer) => {
  answerRequests(() => answer);
  await expect(call('getMe')).rejects.toBeInstanceOf(Unreachable);
});

test('the token goes only to our server', () => {
  expect(photoSource('/api/photos/1')).toEqual({
    uri: 'https://quadhop.invalid/api/photos/1',
    headers: { Authorization: 'Bearer secret' },
  });
  expect(photoSource('https://elsewhere.invalid/1').uri).toMatch(/^https:\/\/quadhop\.invalid\//);
});
