import { field, Refusal } from '@quadhop/contract';
import { Campus } from '../../models';
import { nameKey } from './values';

const SHOWN = 25;

const listed = (campuses: Campus[]) =>
  campuses
    .slice(0, SHOWN)
    .map(({ id, name, state }) => `\n  ${id}  ${name}, ${state}`)
    .join('');

/** The one campus that an operator means: by id, name, "name, state" or unshared domain. */
export async function findCampus(text: string): Promise<Campus> {
  const id = field.id.safeParse(text.trim()).data;
  const byId = id && (await Campus.findByPk(id));
  if (byId) return byId;

  const key = nameKey(text);
  const domain = text.trim().toLowerCase();
  const all = await Campus.findAll({
    attributes: ['id', 'name', 'state', 'domains'],
    order: ['name'],
    raw: true,
  });
  const [match, ...others] = all.filter(
    ({ name, state, domains }) =>
      domains.includes(domain) || [nameKey(name), nameKey(name + state)].includes(key),
  );
  if (!match) {
    const near = all.filter(({ name }) => key && nameKey(name).includes(key));
    const hint = near.length > 0 ? ` Did you mean:${listed(near)}` : '';
    throw new Refusal('not_found', { message: `No campus has the id, name or domain “${text}”.${hint}` });
  }
  if (others.length > 0) {
    throw new Refusal('invalid', {
      message: `${others.length + 1} campuses share “${text}”. Give one’s id:${listed([match, ...others])}`,
    });
  }
  return Campus.findByPk(match.id, { rejectOnEmpty: true });
}
