import { FindCollegeScreen } from '@/screens/campus/FindCollegeScreen';
import { CourierApplicationScreen } from '@/screens/onboarding/CourierApplicationScreen';
import { CourierIntroScreen } from '@/screens/onboarding/CourierIntroScreen';
import { OpenApplication } from '@/screens/onboarding/OpenApplication';
import type { Feature } from '../feature';

export type CampusParams = {
  FindCollege: undefined;
  CourierIntro: undefined;
  CourierApplication: undefined;
};

export const campusFeature: Feature<CampusParams> = {
  screens: {
    FindCollege: { component: FindCollegeScreen, stages: ['signedOut', 'noCampus', 'member'] },
    CourierIntro: { component: CourierIntroScreen, stages: ['signedOut'] },
    CourierApplication: { component: CourierApplicationScreen },
  },
  alwaysOn: [OpenApplication],
};
