import fc from 'fast-check';
import { expect, test } from 'vitest';
import { custodyOf } from './custody';
import { CUSTODY_WORDS, wordCustody } from './custodyWords';
import { codeFromQr, codeToQr } from './handoff';
import { MINUTE } from './limits';
import { toMillis } from './time';

const at = (minute) => new Date(minute * MINUTE).toISOString();

const EFFECTS = {
  accepted: ({ at }) => ({ status: 'accepted', acceptedAt: at }),
  released: ({ giveBackReason }) => ({ status: 'open', acceptedAt: null, pausedFor: giveBackReason }),
  picked_up: ({ at }) => ({ status: 'picked_up', pickedUpAt: at }),
  nobody_there: ({ at }) => ({ waitingSince: at }),
  stalled: () => ({ stalled: true }),
  delivered: ({ outcome }) => ({ status: 'delivered', outcome }),
};

/** The timeline of an 800 m trip after these `[minute, kind, details]`. Times read as minutes. */
function timeline(history, { now = 10, reader = 'neither' } = {}) {
  const events = history.map(([minute, kind, details]) => ({ kind, at: at(minute), ...details }));
  const order = Object.assign(
    { status: 'open', ifAbsent: 'return', distanceMeters: 800, events },
    { readyAt: null, acceptedAt: null, pickedUpAt: null, waitingSince: null },
    ...events.map((event) => EFFECTS[event.kind](event)),
  );
  const { holder, lines } = wordCustody(custodyOf(order, at(now)), {
    names: { sender: 'Jordan', recipient: 'Alex', courier: order.acceptedAt ? 'Riley' : undefined },
    reader,
    fill: (phrase, values) => CUSTODY_WORDS[phrase].replace(/{{(\w+)}}/g, (_, name) => values[name]),
    clock: (instant) => String(toMillis(instant) / MINUTE),
  });
  return [holder, ...lines.map(({ title, detail }) => (detail ? `${title} (${detail})` : title))];
}

const CARRIED = [
  [2, 'accepted'],
  [9, 'picked_up', { party: 'sender', byCode: true }],
];

test('what has happened has its time, and what is to come an estimate', () => {
  expect(timeline(CARRIED)).toEqual([
    'With Riley',
    'Riley accepted (2)',
    'Jordan handed it to Riley (9 · confirmed by code)',
    'Riley hands it to Alex (About 19)',
  ]);
});

test('each end reads of themselves as you', () => {
  expect(timeline(CARRIED, { reader: 'sender' })).toContain('You handed it to Riley (9 · confirmed by code)');
  expect(timeline(CARRIED, { reader: 'recipient' })).toContain('Riley hands it to you (About 19)');
});

test('a stalled job promises no time', () => {
  expect(timeline([...CARRIED, [54, 'stalled']], { now: 55 }).at(-1)).toBe('Riley hands it to Alex');
});

test('an earlier courier’s accept is not put down to the present one', () => {
  const givenBack = [
    [1, 'accepted'],
    [5, 'released', { giveBackReason: 'sender_absent' }],
  ];
  expect(timeline([...givenBack, [8, 'accepted']]).slice(0, 4)).toEqual([
    'With Jordan',
    'A courier could not find Jordan (5)',
    'Riley accepted (8)',
    'Riley collects it from Jordan (About 14)',
  ]);
});

test('the wait at the drop-off turns into the way back after five minutes', () => {
  const unmet = [...CARRIED, [20, 'nobody_there']];
  expect(timeline(unmet, { now: 24 }).at(-1)).toBe('Riley waits for Alex, then brings it back (Until 25)');
  expect(timeline(unmet, { now: 25 }).at(-1)).toBe('Riley brings it back to Jordan');
});

test('an item that someone else took is not said to be with the recipient', () => {
  const details = { outcome: 'handed_over', party: 'recipient', byCode: false, noCodeReason: 'someone_else' };
  const lines = timeline([...CARRIED, [20, 'delivered', details]]);
  expect(lines[0]).toBe('With someone else');
  expect(lines.at(-1)).toBe('Riley handed it to someone else (20 · not confirmed by code)');
});

test('an order without codes says nothing of them', () => {
  expect(timeline([CARRIED[0], [9, 'picked_up']])).toContain('Jordan handed it to Riley (9)');
});

test('a QR code gives back its digits, and any other text gives none', () => {
  const codes = fc.stringMatching(/^\d{4}$/);
  const holds = fc.property(codes, fc.string({ minLength: 1 }), (code, extra) => {
    expect(codeFromQr(codeToQr(code))).toBe(code);
    expect([code, extra, codeToQr(code) + extra].map(codeFromQr)).toEqual([null, null, null]);
  });
  fc.assert(holds, { seed: 1 });
});
