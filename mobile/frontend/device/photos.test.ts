import { File, Paths } from 'expo-file-system';
import { photos } from './photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-id' }));

test('a kept photo outlives the cache, uploads as a JPEG part, and can be removed twice', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  await picked.write('red');
  const key = await photos.keep(picked.uri);
  picked.delete();

  const uri = await photos.uri(key);
  expect(key).toBe('photo-id');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('red');

  const form = { append: jest.fn() };
  await photos.append(form, 'photo', key);
  expect(form.append).toHaveBeenCalledWith('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });

  await photos.remove(key);
  await photos.remove(key);
  await expect(photos.append(form, 'photo', key)).rejects.toThrow('no longer on this phone');
});

test('a server photo is downloaded with its headers, into the same folder', async () => {
  const source = { uri: 'https://quadhop.invalid/api/photos/1', headers: { Authorization: 'Bearer token' } };
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_uri, file) => file.write('ticket'));

  const uri = await photos.uri(await photos.download(source));
  expect(download).toHaveBeenCalledWith(source.uri, expect.any(File), { headers: source.headers });
  expect(await new File(uri).text()).toBe('ticket');
});
