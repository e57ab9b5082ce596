import { useCallback } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';
import { uploadPhoto } from '@/services/uploadPhoto';

export function useUploadPhoto() {
  const { call } = useAccount();
  const { photos } = useDevice();
  return useCallback((key: string) => uploadPhoto(call, photos, key), [call, photos]);
}
