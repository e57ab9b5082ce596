import { EventEmitter } from 'node:events';
import { openJobsQuery } from './openJobs';

test('what is announced while the pages load is not undone by them', async () => {
  const events = new EventEmitter();
  const live = {
    on(name, handler) {
      events.on(name, handler);
      return () => events.off(name, handler);
    },
  };
  async function call(_name, { cursor }) {
    if (!cursor) return { items: [{ id: 'taken' }, { id: 'second' }], next: 2 };
    events.emit('job:unlisted', { id: 'taken' });
    events.emit('job:listed', { id: 'new' });
    return { items: [{ id: 'third' }], next: null };
  }

  const cards = await openJobsQuery({ call, live }, 'campus').queryFn();
  expect(cards.map(({ id }) => id)).toEqual(['new', 'second', 'third']);
  expect(events.eventNames()).toEqual([]);
});
