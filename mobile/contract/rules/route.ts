import { walkingMinutes } from './eta';
import { distanceMeters, type Point } from './geo';
import { MINUTE } from './limits';
import { toMillis, type Instant } from './time';

/** What is left to do of one job. */
export interface Errand {
  /** Null once the courier has the items. */
  pickup: Point | null;
  dropoff: Point;
  readyAt: Instant | null;
}

export interface RouteStop<E> {
  errand: E;
  kind: 'pickup' | 'dropoff';
  /** From the stop before. */
  meters: number;
  /** When the courier can leave it, in milliseconds. */
  doneAt: number;
}

interface Visit<E> extends Pick<RouteStop<E>, 'errand' | 'kind'> {
  point: Point;
}

const dropoffOf = <E extends Errand>(errand: E): Visit<E> => ({
  errand,
  kind: 'dropoff',
  point: errand.dropoff,
});

/** A drop-off can be visited only once its pickup has been. */
function allRoutes<E extends Errand>(open: Visit<E>[], from: Point, at: number): RouteStop<E>[][] {
  if (open.length === 0) return [[]];
  return open.flatMap((visit) => {
    const { errand, kind, point } = visit;
    const meters = distanceMeters(from, point);
    const arrival = at + Math.round(walkingMinutes(meters) * MINUTE);
    const doneAt = kind === 'pickup' ? Math.max(arrival, toMillis(errand.readyAt ?? 0)) : arrival;
    const rest = open.filter((other) => other !== visit);
    if (kind === 'pickup') rest.push(dropoffOf(errand));
    return allRoutes(rest, point, doneAt).map((later) => [{ errand, kind, meters, doneAt }, ...later]);
  });
}

const endOf = (route: RouteStop<unknown>[]) => route.at(-1)?.doneAt ?? 0;

const deliveryTimes = (route: RouteStop<unknown>[]) =>
  route.reduce((sum, { kind, doneAt }) => sum + (kind === 'dropoff' ? doneAt : 0), 0);

/**
 * The order of stops that ends soonest and, among those, keeps people waiting least.
 * Three jobs have at most 90 orders, so all are tried.
 */
export function planRoute<E extends Errand>(errands: E[], from: Point, now: Instant): RouteStop<E>[] {
  const open = errands.map((errand): Visit<E> =>
    errand.pickup ? { errand, kind: 'pickup', point: errand.pickup } : dropoffOf(errand),
  );
  return allRoutes(open, from, toMillis(now)).reduce((best, route) =>
    (endOf(route) - endOf(best) || deliveryTimes(route) - deliveryTimes(best)) < 0 ? route : best,
  );
}

/** How much longer the walk between two points gets by doing this job on the way. */
export function detourMinutes(from: Point, to: Point, job: { pickup: Point; dropoff: Point }): number {
  const withJob =
    distanceMeters(from, job.pickup) +
    distanceMeters(job.pickup, job.dropoff) +
    distanceMeters(job.dropoff, to);
  return walkingMinutes(Math.max(0, withJob - distanceMeters(from, to)));
}
