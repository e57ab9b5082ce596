import type { PhotoSource } from './backend';

/**
 * Durable copies of picked photos, for drafts and the offline queue. A copy is known by a key rather than
 * a path, because iOS moves the app's folder with each update.
 */
export interface PhotoFiles {
  /** Copies a JPEG out of the system's cache and gives its key: a UUID, which is also its id when uploaded. */
  keep(uri: string): Promise<string>;
  /** Keeps a copy of one of the server's photos, and gives its key. */
  download(source: PhotoSource): Promise<string>;
  /** An address that expo-image can show. Rejects if the copy is gone. */
  uri(key: string): Promise<string>;
  /** Adds the photo to a form that axios will send. Rejects if the copy is gone. */
  append(form: FormData, field: string, key: string): Promise<void>;
  /** Does nothing if the copy is already gone. */
  remove(key: string): Promise<void>;
}
