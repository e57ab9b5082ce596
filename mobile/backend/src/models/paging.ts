import type { Page, PageQuery } from '@quadhop/contract';
import { Op, type Order as Sorting } from 'sequelize';

/** Binds for `seq < $a ORDER BY seq DESC LIMIT $b`. The extra row tells whether another page follows. */
export const pageBinds = ({ cursor = Number.MAX_SAFE_INTEGER, limit }: PageQuery) =>
  [cursor, limit + 1] as const;

/** The same as options for `findAll`. */
export function newestFirst<Where extends object>(where: Where, page: PageQuery) {
  const [before, limit] = pageBinds(page);
  const order: Sorting = [['seq', 'DESC']];
  return { where: { ...where, seq: { [Op.lt]: before } }, order, limit, raw: true };
}

export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map((row) => present(row)),
    next: rows.length > limit ? (shown.at(-1)?.seq ?? null) : null,
  };
}
