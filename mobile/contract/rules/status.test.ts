import { expect, test } from 'vitest';
import { canMove, ORDER_STATUSES } from './status';

test.each([
  ['orderer', ['open → cancelled', 'accepted → open', 'accepted → cancelled']],
  ['courier', ['open → accepted', 'accepted → open', 'accepted → picked_up', 'picked_up → delivered']],
  ['operator', ['open → cancelled', 'accepted → open', 'accepted → cancelled', 'picked_up → cancelled']],
  ['system', ['open → expired']],
])('the %s has these moves and no others', (actor, moves) => {
  const allowed = ORDER_STATUSES.flatMap((from) =>
    ORDER_STATUSES.filter((to) => canMove(from, to, actor)).map((to) => `${from} → ${to}`),
  );
  expect(allowed).toEqual(moves);
});
