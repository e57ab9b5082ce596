import { expect, test } from 'vitest';
import { deliver, key, pickUp, uploadPhoto } from '../support';
import { answerTo } from '../support/steps';
import { useServer } from '../support/useServer';
import { makeScene, ROLES, SIGNED_IN } from './scene';

const server = useServer();

async function whoSees(scene, photos) {
  const viewers = async (id) => {
    const answers = await Promise.all(ROLES.map((role) => answerTo(scene[role].call('getPhoto', { id }))));
    return ROLES.filter((_, index) => answers[index] === 'ok').join(' and ') || 'nobody';
  };
  return Object.fromEntries(
    await Promise.all(Object.entries(photos).map(async ([kind, id]) => [kind, await viewers(id)])),
  );
}

test('each kind of photo is served to those who may see it, during a job and after', async () => {
  const scene = await makeScene(server);
  const { orderer, courier, former, order } = scene;
  const portraitOf = async (person) => {
    const photoId = await uploadPhoto(person);
    await person.call('updateMe', { photoId });
    return photoId;
  };
  const photos = {
    item: scene.photoId,
    receipt: await uploadPhoto(courier),
    dropoff: await uploadPhoto(courier),
    formersReceipt: await uploadPhoto(former),
    orderersPortrait: await portraitOf(orderer),
    couriersPortrait: await portraitOf(courier),
    formersPortrait: await portraitOf(former),
  };
  await former.call('claimPurchase', {
    id: order.id,
    key: key(),
    amountCents: 500,
    photoId: photos.formersReceipt,
  });
  await pickUp(courier, order, { photoId: photos.receipt });
  const always = {
    formersReceipt: 'nobody',
    couriersPortrait: 'courier and orderer',
    formersPortrait: 'former',
  };

  expect(await whoSees(scene, photos)).toEqual({
    ...always,
    item: 'courier and orderer',
    receipt: 'courier and orderer',
    dropoff: 'nobody',
    orderersPortrait: 'courier and orderer',
  });
  await deliver(courier, order, { photoId: photos.dropoff });
  expect(await whoSees(scene, photos)).toEqual({
    ...always,
    item: 'orderer',
    receipt: 'orderer',
    dropoff: 'orderer',
    orderersPortrait: 'orderer',
  });
});

test('a ticket is for both sides, and knowing its id does not let anyone adopt it', async () => {
  const scene = await makeScene(server, 'kiosk');
  const { photoId, courier, order } = scene;
  for (const role of SIGNED_IN.filter((each) => each !== 'orderer')) {
    expect(await answerTo(scene[role].call('updateMe', { photoId }))).toBe('photo_missing');
  }
  expect(await answerTo(pickUp(courier, order, { photoId }))).toBe('photo_missing');
  expect(await whoSees(scene, { ticket: photoId })).toEqual({ ticket: 'courier and orderer' });
});
