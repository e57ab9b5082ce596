import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice, createFakeServer, launch, pass } from '../../../../test/app/launch';

const type = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

// The library's queries also find views that React has hidden. Its JSON leaves them out.
const wordsIn = (node) =>
  typeof node === 'string' ? node : [node.props['aria-label'], ...(node.children ?? []).flatMap(wordsIn)];
const shown = () => wordsIn(screen.toJSON());

test('while the directory is indexed, large colleges are found and a small one is not called missing', async () => {
  const server = createFakeServer();
  server.addCampus({ name: 'Quill Institute', size: 1, active: false });
  for (let at = 0; at < 800; at++) server.addCampus({ name: `Elm College ${at}`, size: 4, active: false });
  await launch(server, createFakeDevice());

  fireEvent.press(screen.getByRole('button', { name: /^Earn as a courier/ }));
  type('elm');
  for (let ms = 0; ms < 100 && !shown().includes('Search results'); ms++) await pass(1);
  expect(shown()).toEqual(expect.arrayContaining(['Elm College 0', 'Loading']));

  type('quill');
  expect(shown()).toContain('Loading');
  expect(shown()).not.toContain('No college found');
  await pass(100);
  expect(shown()).toContain('Quill Institute');
  expect(shown()).not.toContain('Loading');
});
