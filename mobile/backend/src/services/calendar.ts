import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import { Campus } from '../models';

/** Where today, tomorrow and this week begin on a campus, whatever the server's own zone. */
export async function campusCalendar(campusId: string | null) {
  const campus = campusId ? await Campus.findByPk(campusId, { attributes: ['timeZone'], raw: true }) : null;
  const today = startOfDay(new TZDate(Date.now(), campus?.timeZone ?? 'UTC'));
  return {
    today: new Date(+today),
    tomorrow: new Date(+addDays(today, 1)),
    week: new Date(+startOfWeek(today, { weekStartsOn: 1 })),
  };
}
