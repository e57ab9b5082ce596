import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { withSystemScreen } from './systemScreen';

/** Enough to read a receipt, and a few hundred kilobytes to send from a dorm's weak signal. */
const LONGEST_SIDE = 1600;
const QUALITY = 0.75;

export type PhotoOrigin = 'camera' | 'library';

type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

/** Always re-encodes, since the picker gives HEIC or PNG on iOS and a wrong type on Android. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the picker's own figures can be zero, or from before rotation.
  const original = await context.renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  const image =
    original[side] > LONGEST_SIDE ? await context.resize({ [side]: LONGEST_SIDE }).renderAsync() : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  for (const held of new Set([context, original, image])) held.release();
  return saved.uri;
}

const isDenial = (error: unknown) =>
  error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code));

/** The system's library picker hands over one photo without a permission, so only the camera's is asked for. */
export async function pickJpeg(source: PhotoOrigin): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return { status: 'denied' };
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const asset = (await withSystemScreen(() => launch({ mediaTypes: 'images' }))).assets?.[0];
    return asset ? { status: 'picked', uri: await toJpeg(asset.uri) } : { status: 'cancelled' };
  } catch (error) {
    if (isDenial(error)) return { status: 'denied' };
    throw error;
  }
}
