import type { ComponentType } from 'react';
import type { RootParams, ScreenProps } from './params';

/** Each stage has a stack of its own, which starts afresh when the stage changes. */
export type Stage = 'signedOut' | 'noCampus' | 'member';

/** What a feature adds to the app. */
export interface Feature<Params> {
  /** A screen exists for members only, unless it names its stages. */
  screens: {
    [Name in keyof Params & keyof RootParams]: {
      component: ComponentType<ScreenProps<Name>>;
      stages?: Stage[];
    };
  };
  /** Mounted beside a member's screens, whichever of them is open. */
  alwaysOn?: ComponentType[];
}
