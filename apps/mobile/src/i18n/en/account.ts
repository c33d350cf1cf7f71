export const account = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  hiddenCharacter: "This has a character that can't be seen. Clear it and type it again.",
  passwordHint: 'At least 8 characters.',
  name: 'Your name',
  signOut: 'Sign out',
  welcome: {
    intro: 'What Railside does',
    live: {
      title: 'Your coach at the rail',
      text: 'Live lessons in your own arena, with a voice in your ear that holds on one bar of signal.',
    },
    critique: {
      title: 'See what they see',
      text: 'Send a ride. It comes back narrated and drawn on, with what to work on next.',
    },
    journal: {
      title: 'Every ride, remembered',
      text: 'Horses, rides and care in one journal that works with no signal at all.',
    },
    signUp: 'Create account',
    signIn: 'Sign in',
    demo: 'Or look around the demo',
    demoRider: 'Demo rider',
    demoTrainer: 'Demo trainer',
  },
  signIn: { title: 'Welcome back', submit: 'Sign in', forgot: 'Forgot your password?' },
  signUp: {
    title: 'Create your account',
    submit: 'Create account',
    accept: 'I am 18 or older, and I accept the terms of use',
    read: 'Read the terms',
    mustAccept: 'Confirm your age and accept the terms to continue.',
  },
  confirm: {
    title: 'Before you go on',
    explain: 'We ask this only once.',
    adult: 'I am 18 or older',
    adultHint: 'A parent holds the account for a rider under 18, and names them in Settings.',
    later: 'Ask me later',
  },
  forgot: {
    explain: "We'll email you a code to set a new one.",
    submit: 'Email me a code',
    haveCode: 'I already have a code',
  },
  reset: {
    sent: 'If that email has an account, a code is on its way. It works for an hour.',
    worksOnce: 'Your code works once.',
    another: 'Get a new code',
    title: 'Reset your password',
    explain: 'Ask the people who run this service for a reset code. It works once.',
    code: 'Reset code',
    submit: 'Set password and sign in',
  },
  server: {
    title: 'Server address',
    explain: 'The address that your Railside service gave you.',
    connect: 'Connect',
    invalid: 'Enter an address that starts with https:// or http://.',
    unreachable: 'No Railside server answered at that address.',
  },
  role: {
    title: 'How will you use Railside?',
    explain: "An account keeps its role, so pick the one that's yours.",
    rider: 'Keep your horses and rides, get critiques and take live lessons.',
    provider: 'Coach or judge from anywhere, at your own prices. We check every application.',
    operator: 'Operators work in the web console, at {{address}}.',
  },
  terms: {
    title: 'Terms of use',
    safety: {
      title: 'Ride safely',
      text: 'A coach on a screen cannot step in. You decide what is safe for you and your horse. Wear a helmet, and never hold the phone while you ride.',
    },
    conduct: {
      title: 'Be decent',
      text: 'Abuse and objectionable content are not tolerated, and accounts that post them are suspended. You can report a profile, review, critique or lesson, and block anyone.',
    },
    credits: {
      title: 'Credits',
      text: 'Credits never expire. They are held when you ask for a critique or book a lesson, and spent when it is done. Cancel a lesson 24 hours ahead and they come back. You can report a problem for 7 days.',
    },
    privacy: {
      title: 'Your videos',
      text: 'A ride video is seen only by you, the provider you send it to and the operators of this service. Live lessons are not recorded.',
    },
    leaving: {
      title: 'Leaving',
      text: 'Deleting your account in Settings removes your records, media and messages. The ledger of credits is kept, without your personal details.',
    },
  },
  contact: 'Contact: {{contact}}',
  settings: {
    title: 'Settings',
    account: 'Account',
    notifiedIn: {
      en: 'Your notifications come in English.',
      es: 'Your notifications come in Spanish.',
    },
    notifyInThisLanguage: 'Send them in English',
    language: 'Language',
    changePassword: 'Change password',
    blocked: 'Blocked people',
    device: 'This device',
    about: 'About',
    allowNotifications: 'Turn on notifications',
    punctual: {
      title: 'Lesson reminders may come early',
      reason:
        'On this phone they can come up to an hour ahead. Allow alarms to get them 15 minutes before the lesson.',
      allow: 'Allow alarms',
    },
    notificationsReason:
      'They tell you when a ride is in, a critique is ready or a lesson is about to start.',
    signOutTitle: 'Sign out?',
    signOutUnchecked:
      "The server can't be reached, so Railside couldn't check that it has your whole journal. Signing out erases this device's copy, apart from anything not yet sent. It is safer to wait for a connection.",
    staySignedIn: 'Stay signed in',
    signOutMessage:
      'Your data stays in your account, and is removed from this device. Anything not yet sent stays here for your next sign-in.',
  },
  changePassword: {
    current: 'Current password',
    explain: 'Your other devices will be signed out.',
    done: 'Password changed',
  },
  deletion: {
    title: 'Delete account',
    rider:
      'Your horses, rides, videos, critiques and messages are removed for good. Open critiques are withdrawn and booked lessons cancelled. A lesson less than 24 hours away is still charged.',
    provider:
      'Your profile and messages are removed for good. Open critiques and booked lessons are cancelled, and riders get their credits back. They keep the critiques that you delivered. If you are owed a payout, your name and email are kept until it is sent.',
    ledger: 'The ledger of credits is kept, without your personal details.',
    creditsLost_one: 'You will lose {{count}} credit',
    creditsLost_other: 'You will lose {{count}} credits',
    earningsPaid_one: 'Your remaining {{count}} credit will still be paid out',
    earningsPaid_other: 'Your remaining {{count}} credits will still be paid out',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: "This can't be undone.",
    confirm: 'Delete for good',
    done: 'Your account is deleted',
  },
  notifications: {
    markAllRead: 'Mark all as read',
    unread: 'New',
    empty: 'Nothing new',
    emptyHint: 'Finished uploads, critiques and lesson reminders show up here.',
  },
  errors: {
    demo_account: "The demo's own accounts stay. Create an account to try deleting one.",
    email_taken: 'That email already has an account.',
    role_chosen: 'This account already has a role.',
    wrong_credentials: 'Wrong email or password.',
    wrong_password: 'That is not your current password.',
    wrong_reset_code: 'That code is wrong or has expired.',
    too_many_sign_ups:
      'This network has reached its limit of {{limit}} sign-ups an hour. Try again in {{minutes}} min, or use mobile data.',
    too_many_attempts: 'Too many attempts. Try again in {{minutes}} min.',
  },
};
