import { useKeptPhoto } from '@/hooks/useKeptPhoto';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useStored } from '@/hooks/useStored';
import { PHOTO_COPIES } from '@/services/jobs/photoCopies';

/** The phone's own copy of a job's photo, or the server's until that has arrived. */
export function useJobPhoto(path: string) {
  const [copies] = useStored(PHOTO_COPIES);
  const sourceOf = usePhotoSource();
  return useKeptPhoto(copies?.[path]) ?? sourceOf(path);
}
