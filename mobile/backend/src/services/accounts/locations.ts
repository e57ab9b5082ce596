import { isInsideArea, LIMITS, Refusal, type Input } from '@quadhop/contract';
import { Campus, SavedLocation, transaction } from '../../models';
import type { Viewer } from './sessions';
import { lockSelf } from './users';

export const listLocations = (viewer: Viewer): Promise<SavedLocation[]> =>
  SavedLocation.findAll({ where: { userId: viewer.id }, order: ['label', 'id'], raw: true });

/** The app makes the id, so a repeated request saves one location. */
export const saveLocation = (viewer: Viewer, input: Input<'saveLocation'>): Promise<SavedLocation> =>
  transaction(async () => {
    const { id: userId, campusId } = await lockSelf(viewer);
    if (!campusId) throw new Refusal('campus_required');
    if (!isInsideArea(await Campus.findByPk(campusId, { rejectOnEmpty: true }), input))
      throw new Refusal('outside_area');

    const fields = { ...input, userId, room: input.room || null };
    const saved = await SavedLocation.findByPk(input.id);
    if (saved && saved.userId !== userId) throw new Refusal('not_found');
    if (saved) return saved.update(fields);
    if ((await SavedLocation.count({ where: { userId } })) >= LIMITS.savedLocations) {
      throw new Refusal('limit_reached', {
        message: `You can save ${LIMITS.savedLocations} locations. Delete one first`,
      });
    }
    return SavedLocation.create(fields);
  });

export async function deleteLocation(viewer: Viewer, { id }: Input<'deleteLocation'>): Promise<void> {
  await SavedLocation.destroy({ where: { id, userId: viewer.id } });
}
