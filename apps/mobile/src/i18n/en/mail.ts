export const mail = {
  unconfirmed: 'Until you confirm this address, it gets only codes.',
  choose: 'Email me about',
  onlyUnseen: "Only what you haven't already seen in the app.",
  topics: {
    lessons: { name: 'Lessons', hint: 'Bookings, changes, and a week that is short of credits' },
    reminders: { name: 'Reminders', hint: '15 minutes before a lesson' },
    critiques: { name: 'Critiques', hint: 'Requests, answers and deliveries' },
    messages: { name: 'Messages', hint: 'Once a day at most, for a conversation left unread' },
    credits: { name: 'Credits', hint: 'Credits added, and payouts' },
    account: { name: 'Decisions', hint: 'On your application or your reports' },
  },
  confirm: {
    title: 'Confirm your email',
    why: 'So that news reaches you while the app is closed',
    sentTo: 'Enter the 6-digit code that we sent to {{email}}.',
    code: 'Confirmation code',
    submit: 'Confirm',
    resend: 'Send it again',
    resendIn: 'Sent. Send again in {{seconds}} s',
    wrongAddress: 'Use a different email',
    done: 'Your email is confirmed',
  },
  change: {
    title: 'Change email',
    explain: 'You keep signing in with {{email}} until the new address is confirmed.',
    address: 'New email',
    waiting: '{{email}} becomes your email once you confirm it.',
    cancel: 'Keep my current email',
  },
  otherAccount:
    'You are signed in as {{email}}, and this link is for another account. Sign out to use it.',
  errors: {
    mail_off: 'This service sends no email.',
    same_email: 'That is already your email.',
    wrong_confirmation_code: 'That code is wrong or has expired.',
    demo_address: "The demo's own accounts keep their emails. Create an account to try this.",
  },
};
