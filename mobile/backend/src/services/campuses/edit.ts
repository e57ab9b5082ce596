import { centerOf, Refusal } from '@quadhop/contract';
import type { CreationAttributes } from 'sequelize';
import { Campus } from '../../models';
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
  return campus.update({
    ...changes,
    edited: true,
    ...(changes.name && { formerName: campus.formerName ?? campus.name }),
    ...(changes.domains && { domainsSuggested: false }),
  });
}
