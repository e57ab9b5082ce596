import type { Feature } from '../feature';

export type HandoffParams = Record<never, never>;

export const handoffFeature: Feature<HandoffParams> = {
  screens: {},
};
