// The probe comes first: it replaces the screens before the app loads them.
import { probe } from './probe';
import { screen } from '@testing-library/react-native';
import { createFakeDevice, createFakeServer, launch } from './launch';

export { happen, launch, orderRequest, pass, setNetwork } from './launch';
export { probe };

/** A student whose token is on the phone. The app is not yet started. */
export function prepare(useMember = () => undefined) {
  Object.assign(probe, { useMember, seen: undefined });
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const sent = (name) => server.received.filter((call) => call.name === name);
  return { server, campus, sam, sent, device: createFakeDevice(sam.token) };
}

export async function start(useMember) {
  const scene = prepare(useMember);
  return { ...scene, app: await launch(scene.server, scene.device) };
}

export const openScreen = () => screen.getAllByRole('heading')[0].props.children;
