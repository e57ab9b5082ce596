import { Refusal, WINDOWS } from '@quadhop/contract';
import { sql } from '../../models';

// The only code that knows where photos' bytes are kept.

/** A repeat keeps the first picture, and restarts its day of grace. */
export async function putPhoto(id: string, ownerId: string, bytes: Buffer): Promise<void> {
  const kept = await sql(
    `INSERT INTO photos (id, owner_id, bytes, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET created_at = $4 WHERE photos.owner_id = $2 RETURNING id`,
    id,
    ownerId,
    bytes,
    new Date(),
  );
  if (kept.length === 0) throw new Refusal('not_found');
}

export async function getPhotoBytes(id: string): Promise<Buffer> {
  const [photo] = await sql<{ bytes: Buffer }>('SELECT bytes FROM photos WHERE id = $1', id);
  if (!photo) throw new Refusal('not_found');
  return photo.bytes;
}

/** Runs a statement over the owner's uploads, and refuses if any is missing or someone else's. */
const onOwnPhotos =
  (statement: string) =>
  async (ids: string[], ownerId: string): Promise<void> => {
    const found = ids.length > 0 ? await sql(statement, ids, ownerId) : [];
    if (found.length < new Set(ids).size) throw new Refusal('photo_missing');
  };

export const requirePhotos = onOwnPhotos('SELECT id FROM photos WHERE id = ANY($1) AND owner_id = $2');

/** Saves them from the sweep. */
export const claimPhotos = onOwnPhotos(
  'UPDATE photos SET claimed = true WHERE id = ANY($1) AND owner_id = $2 RETURNING id',
);

/** Their attachments go with them. */
export async function removePhotos(ids: string[]): Promise<void> {
  await sql('DELETE FROM photos WHERE id = ANY($1)', ids);
}

export async function sweepPhotos(): Promise<void> {
  await sql(
    'DELETE FROM photos WHERE NOT claimed AND created_at <= $1',
    new Date(Date.now() - WINDOWS.unclaimedPhoto),
  );
}
