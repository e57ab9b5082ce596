import { readPhoto } from '../services/photos/read';
import { uploadPhoto } from '../services/photos/upload';
import { thenDone, type Controllers } from './controller';

export const photoController = {
  uploadPhoto: thenDone(uploadPhoto),
  getPhoto: ({ viewer, input }) => readPhoto(viewer, input.id),
} satisfies Partial<Controllers>;
