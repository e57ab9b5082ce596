import { Refusal } from '@quadhop/contract';
import { Place } from '../models';
import { presentPlace } from '../presenters/campus';
import { directoryVersion, packedDirectory } from '../services/campuses/directory';
import { chooseCampus } from '../services/campuses/membership';
import { suggestCollege } from '../services/campuses/suggest';
import { joinWaitlist, leaveWaitlist } from '../services/campuses/waitlist';
import { thenMe } from './account.controller';
import { DONE, type Controllers } from './controller';

export const campusController = {
  async listCampuses({ request, response }) {
    const version = await directoryVersion();
    const caching = { ETag: `W/"${version}"`, 'Cache-Control': 'no-cache' };
    response.vary('Accept-Encoding');
    // Not `request.fresh`, which is false beside the `no-cache` that fetch adds to a conditional request.
    if (request.get('If-None-Match')?.includes(`"${version}"`))
      return response.set(caching).status(304).end();
    const { json, gzipped } = await packedDirectory(version);
    response.set(caching).type('json');
    return request.acceptsEncodings('gzip')
      ? response.set('Content-Encoding', 'gzip').send(gzipped)
      : response.send(json);
  },

  async suggestCollege({ request, input }) {
    await suggestCollege(request.ip ?? '', input);
    return DONE;
  },

  chooseCampus: thenMe(chooseCampus),
  joinWaitlist: thenMe(joinWaitlist),
  leaveWaitlist: thenMe(leaveWaitlist),

  async listPlaces({ viewer: { campusId } }) {
    if (!campusId) throw new Refusal('campus_required');
    return (await Place.findAll({ where: { campusId }, order: ['name'], raw: true })).map(presentPlace);
  },
} satisfies Partial<Controllers>;
