import type { LocationView } from '@quadhop/contract';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { EditLocationScreen } from '@/screens/locations/EditLocationScreen';
import { LocationsScreen } from '@/screens/locations/LocationsScreen';
import { BlockedPeopleScreen } from '@/screens/profile/BlockedPeopleScreen';
import { ChangeEmailScreen } from '@/screens/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditDetailsScreen } from '@/screens/profile/EditDetailsScreen';
import { NotificationSettingsScreen } from '@/screens/profile/NotificationSettingsScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import type { Feature } from '../feature';

export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ChangeEmail: undefined;
  ResetPassword: { email: string };
  ChangePassword: undefined;
  EditDetails: undefined;
  NotificationSettings: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;
  Locations: undefined;
  EditLocation: LocationView | undefined;
  Inbox: undefined;
  Report: { orderId?: string } | undefined;
};

export const accountFeature: Feature<AccountParams> = {
  screens: {
    Welcome: { component: WelcomeScreen, stages: ['signedOut'] },
    SignIn: { component: SignInScreen, stages: ['signedOut'] },
    SignUp: { component: SignUpScreen, stages: ['signedOut'] },
    ChangeEmail: { component: ChangeEmailScreen, stages: ['noCampus', 'member'] },
    ResetPassword: { component: ResetPasswordScreen, stages: ['signedOut', 'member'] },
    ChangePassword: { component: ChangePasswordScreen },
    EditDetails: { component: EditDetailsScreen },
    NotificationSettings: { component: NotificationSettingsScreen },
    BlockedPeople: { component: BlockedPeopleScreen },
    DeleteAccount: { component: DeleteAccountScreen, stages: ['noCampus', 'member'] },
    Locations: { component: LocationsScreen },
    EditLocation: { component: EditLocationScreen },
    Inbox: { component: InboxScreen },
    Report: { component: ReportScreen },
  },
};
