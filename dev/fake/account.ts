import { campusesForEmail, Refusal, type Me } from '@quadhop/contract';
import { campusOf, DONE, found, paged, type Routes, type User } from './world';

const change = ({ me }: User, fields: Partial<Me>): Me => Object.assign(me, fields);

export const accountRoutes: Routes = {
  getMe: (_input, { user }) => user.me,

  savePushToken({ token }, { user }) {
    user.pushToken = token;
    return DONE;
  },

  updateCourier: ({ onDuty, introSeen }, { user }) =>
    change(user, {
      onDuty: onDuty ?? user.me.onDuty,
      courierIntroSeen: introSeen ?? user.me.courierIntroSeen,
    }),

  listCampuses: (_input, { world }) => world.campuses,

  chooseCampus({ campusId }, { world, user }) {
    const campus = found(world.campuses.find(({ id }) => id === campusId));
    if (!campusesForEmail(user.me.email, world.campuses).includes(campus))
      throw new Refusal('domain_mismatch');
    if (!campus.active) throw new Refusal('campus_closed');
    return change(user, { campus });
  },

  listPlaces(_input, { world, user }) {
    const { id } = campusOf(user);
    return world.places
      .filter(({ campusId }) => campusId === id)
      .sort((a, b) => a.name.localeCompare(b.name));
  },

  listLocations: (_input, { user }) => user.locations,

  saveLocation(input, { user }) {
    const location = { ...input, room: input.room || null };
    user.locations = [...user.locations.filter(({ id }) => id !== input.id), location];
    return location;
  },

  deleteLocation(input, { user }) {
    user.locations = user.locations.filter(({ id }) => id !== input.id);
    return DONE;
  },

  listNotifications: (page, { user: { notifications } }) => ({
    ...paged(notifications, page),
    unreadCount: notifications.filter(({ read }) => !read).length,
  }),

  readNotifications(_input, { user }) {
    for (const notification of user.notifications) notification.read = true;
    return DONE;
  },
};
