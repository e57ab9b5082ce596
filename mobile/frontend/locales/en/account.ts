export const account = {
  signIn: { title: 'Sign in' },
  signUp: { title: 'Sign up' },
  welcome: { title: 'Quadhop' },
  inbox: { title: 'Inbox' },
  locations: { title: 'Locations' },
  changeEmail: { title: 'Change email' },
  report: { title: 'Report' },
  profile: { title: 'Profile' },
} as const;
