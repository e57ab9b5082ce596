import { observable, type Observable } from './observable';

const showing = observable(false);

/** Whether the camera, the photo library, a web page or the share sheet is over the app. */
export const systemScreen: Observable<boolean> = showing;

/** Wrap each call that opens one: on iOS an open sheet would otherwise be drawn over it. */
export async function withSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  showing.set(true);
  try {
    return await show();
  } finally {
    showing.set(false);
  }
}
