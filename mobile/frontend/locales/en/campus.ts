export const campus = {
  title: 'Find your college',
  subtitle: 'Name, nickname, city or email',
  search: 'Search colleges',
  showMore: 'Show more',
  badge: { open: 'Open', waitlist: 'Waitlist', waiting: 'Waiting', yours: 'Yours' },
  sections: {
    results: 'Search results',
    yours: 'Your campus',
    matching: 'Matches your email',
    waiting: 'Your waitlist',
    open: 'Open now',
  },
  start: {
    title: 'Where do you study?',
    message: 'Type your college’s name, its initials or your school email.',
  },
  unknownAddress:
    'No college here uses {{domain}} addresses. Search for yours, and we’ll show you which one it needs.',
  noResults: {
    title: 'No college found',
    name: 'Try fewer words, the city, or your school email.',
    address: 'No college here uses that address. Try its name instead.',
  },
  account: { signedInAs: 'Signed in as {{email}}', changeEmail: 'Change email', delete: 'Delete account' },
  mismatch: {
    title: 'Use your {{domains}} email',
    message: 'A school email shows that you study here. We’ll send it a code to confirm that it’s yours.',
    current: 'You’re signed in as',
    elsewhere: 'That address belongs to {{name}}.',
    action: 'Change my email',
    or: ' or ',
  },
  waitlist: {
    title: 'Not open here yet',
    message:
      'We open campuses as students ask for them. Join the waitlist and we’ll email you once, on the day it opens.',
    action: 'Join the waitlist',
    laterAddress: 'When it opens, you’ll need your school email to join.',
  },
  waiting: {
    title: 'You’re on the waitlist',
    message: 'We’ll email {{email}} on the day it opens.',
    action: 'Leave the waitlist',
  },
  join: {
    title: 'This campus is open',
    message: 'Your email matches, so you can join now.',
    action: 'Join this campus',
  },
  leaving: {
    member: 'You will leave {{name}}.',
    courier: 'You will leave {{name}}. To deliver at your new campus, you’ll need to apply again.',
  },
  suggest: {
    open: 'My college isn’t listed',
    title: 'Tell us your college',
    subtitle: 'It goes straight to the team that adds campuses.',
    name: 'College name',
    city: 'City and state (optional)',
    email: 'Your email',
    emailHint: 'Your school address helps us most.',
    send: 'Send',
    sent: 'Thanks, we’ve got it',
    sentMessage: 'Our team will look into {{name}}, and can reach you at {{email}}.',
  },
} as const;
