import { useApiQuery } from './useApiQuery';
import { useCampus } from './useMe';

/** The campus's id is not sent: it keeps each campus's places apart in the cache. */
export const usePlaces = () => useApiQuery('listPlaces', { campusId: useCampus().id });
