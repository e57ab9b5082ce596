import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice, createFakeServer, happen, launch, setNetwork } from '../../../../test/app/launch';

const press = (name, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name })));

test('a location whose reply was lost stays in the form, and saving again makes one', async () => {
  const server = createFakeServer();
  const campus = server.addCampus();
  server.addPlace(campus, { name: 'Maple Hall' });
  const sam = server.addStudent(campus);
  await launch(server, createFakeDevice(sam.token));
  await press('Profile', 'tab');
  for (const name of [/Saved locations/, 'Add a location', 'Find a campus place', /Maple Hall/])
    await press(name);
  await happen(() => fireEvent.changeText(screen.getByLabelText('Label'), 'My dorm'));

  server.loseNextReply('saveLocation');
  await press('Save location');
  expect(screen.getByText(/couldn’t reach Quadhop/)).toBeOnTheScreen();

  await setNetwork(server, true);
  await press('Save location');
  expect(screen.getAllByRole('button', { name: 'Delete My dorm' })).toHaveLength(1);
  expect(await sam.call('listLocations')).toMatchObject([{ label: 'My dorm', building: 'Maple Hall' }]);
});
