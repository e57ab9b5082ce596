import { getPendingResultAsync } from 'expo-image-picker';

/** Short of memory, Android closes the app behind its camera. This gives the photo that was then taken, once. */
export async function takeStrandedPhoto(): Promise<string | undefined> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
