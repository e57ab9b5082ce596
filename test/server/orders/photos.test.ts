import { HOUR } from '@quadhop/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { deliver, jpeg, makePair, orderAt, placeOrder, uploadPhoto } from '../../support';
import { answerTo, reread, times, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'blue' } });

async function asServed(orderer, id) {
  await placeOrder(orderer, { photoIds: [id] });
  return orderer.call('getPhoto', { id });
}

async function colorAt(bytes, left = 0, top = 0) {
  const [red, , blue] = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

test('a JPEG of 8 MB is taken, and one byte more is refused in plain words', async () => {
  const { orderer } = await makePair(server);
  const padded = async (bytes) => Buffer.concat([await jpeg()], bytes);
  expect(await answerTo(uploadPhoto(orderer, await padded(8 * 1024 * 1024)))).toBe('ok');
  await expect(uploadPhoto(orderer, await padded(8 * 1024 * 1024 + 1))).rejects.toThrow('at most 8 MB');
});

test.each([
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['PNG', () => picture(8, 8).png().toBuffer()],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['nothing', () => Buffer.alloc(0)],
  ['a JPEG cut short', async () => (await jpeg('gray', 512)).subarray(0, -400)],
  ['a JPEG of 51 megapixels', () => picture(7200, 7100).jpeg({ optimiseCoding: false }).toBuffer()],
])('a .jpg that holds %s is refused', async (_what, bytes) => {
  const { orderer } = await makePair(server);
  expect(await answerTo(uploadPhoto(orderer, await bytes()))).toBe('bad_photo');
});

test('a photo with orientation 6 and GPS is served upright, with no metadata', async () => {
  const { orderer } = await makePair(server);
  const sideways = await picture(128, 64)
    .composite([{ input: await jpeg('red', 64), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '40/1 0/1 0/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('WGS-84')).toBe(true);

  const served = await asServed(orderer, await uploadPhoto(orderer, sideways));

  const { width, height, exif, orientation } = await sharp(served).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 64, height: 128 });
  expect([await colorAt(served, 32, 8), await colorAt(served, 32, 120)]).toEqual(['red', 'blue']);
  expect(served.includes('WGS-84')).toBe(false);
});

test('an upload cannot replace a photo, whether one’s own or someone else’s', async () => {
  const { orderer, courier } = await makePair(server);
  const id = await uploadPhoto(orderer, await jpeg('red'));
  await uploadPhoto(orderer, await jpeg('blue'), id);
  expect(await answerTo(uploadPhoto(courier, await jpeg('blue'), id))).toBe('not_found');
  expect(await colorAt(await asServed(orderer, id))).toBe('red');
});

test('two deliveries sent together each keep their own photo', async () => {
  const { orderer, courier } = await makePair(server);
  const shown = await Promise.all(
    ['red', 'blue'].map(async (color) => {
      const order = await orderAt('picked_up', orderer, courier);
      await deliver(courier, order, { photoId: await uploadPhoto(courier, await jpeg(color)) });
      const [{ url }] = (await reread(orderer, order)).attachments;
      return colorAt(await orderer.call('getPhoto', { id: url.split('/').at(-1) }));
    }),
  );
  expect(shown).toEqual(['red', 'blue']);
});

test('a kiosk order needs its ticket, and any order takes at most three of the orderer’s own photos', async () => {
  const { orderer, courier } = await makePair(server);
  const photoIds = await times(4, () => uploadPhoto(orderer));
  await expect(placeOrder(orderer, { type: 'kiosk', photoIds: [] })).rejects.toThrow('Add your ticket photo');
  await expect(placeOrder(orderer, { photoIds })).rejects.toThrow('at most 3 photos');
  expect(await answerTo(placeOrder(orderer, { photoIds: [await uploadPhoto(courier)] }))).toBe(
    'photo_missing',
  );
  expect(server.sandbox.ledger.customer(orderer.id).held).toBe(0);
});

test('an upload that no order claims is swept after a day', async () => {
  const { orderer } = await makePair(server);
  const [used, unused] = await times(2, () => uploadPhoto(orderer));
  await wait(server, 23 * HOUR);
  await placeOrder(orderer, { photoIds: [used] });
  await wait(server, HOUR);

  expect(await answerTo(orderer.call('getPhoto', { id: used }))).toBe('ok');
  expect(await answerTo(placeOrder(orderer, { photoIds: [unused] }))).toBe('photo_missing');
});
