import { centerOf, Refusal } from '@quadhop/contract';
import type { CreationAttributes } from 'sequelize';
import { Campus, User } from '../../models';
import { tell } from '../../sockets/announce';
import { checkInhabited, requirePosition } from './position';
import { nameKey } from './values';

export async function addCampus(fields: CreationAttributes<Campus>): Promise<Campus> {
  const campus = Campus.build({ ...fields, edited: true });
  requirePosition(checkInhabited, centerOf(campus));
  const neighbors = await Campus.findAll({
    where: { state: fields.state ?? '' },
    attributes: ['id', 'name'],
    raw: true,
  });
  const twin = neighbors.find(({ name }) => nameKey(name) === nameKey(campus.name));
  if (twin) throw new Refusal('invalid', { message: `That campus is already listed, as ${twin.id}` });
  return campus.save();
}

export async function editCampus(
  campus: Campus,
  changes: Partial<CreationAttributes<Campus>>,
): Promise<Campus> {
  requirePosition(checkInhabited, {
    lat: changes.centerLat ?? campus.centerLat,
    lng: changes.centerLng ?? campus.centerLng,
  });
  await campus.update({
    ...changes,
    edited: true,
    ...(changes.name && { formerName: campus.formerName ?? campus.name }),
    ...(changes.domains && { domainsSuggested: false }),
  });
  // The app reads its campus as part of the account.
  const members = await User.findAll({ where: { campusId: campus.id }, attributes: ['id'], raw: true });
  const memberIds = members.map(({ id }) => id);
  tell(memberIds, 'account:changed');
  return campus;
}
