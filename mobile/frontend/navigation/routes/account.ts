import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { LocationsScreen } from '@/screens/locations/LocationsScreen';
import { ChangeEmailScreen } from '@/screens/profile/ChangeEmailScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import type { Feature } from '../feature';

export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ChangeEmail: undefined;
  Locations: undefined;
  Inbox: undefined;
  Report: { orderId?: string } | undefined;
};

export const accountFeature: Feature<AccountParams> = {
  screens: {
    Welcome: { component: WelcomeScreen, stages: ['signedOut'] },
    SignIn: { component: SignInScreen, stages: ['signedOut'] },
    SignUp: { component: SignUpScreen, stages: ['signedOut'] },
    ChangeEmail: { component: ChangeEmailScreen, stages: ['noCampus', 'member'] },
    Locations: { component: LocationsScreen },
    Inbox: { component: InboxScreen },
    Report: { component: ReportScreen },
  },
};
