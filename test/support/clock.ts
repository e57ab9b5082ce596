const RealDate = Date;
let offset = 0;

const now = () => RealDate.now() + offset;

// A proxy keeps `instanceof Date` true for every date, and timers keep real time.
const MovedDate = new Proxy(RealDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
});

/** This process's clock, which the server reads. It keeps running after each jump. */
export const clock = {
  advance(millis: number) {
    globalThis.Date = MovedDate;
    offset += millis;
  },
  set(instant: string | number | Date) {
    clock.advance(new RealDate(instant).getTime() - now());
  },
  reset() {
    offset = 0;
  },
};
