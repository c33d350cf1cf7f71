const aboutItem =
  "You can report a problem for {{days}} days after the charge. A person looks into it and can refund you. Until then the provider isn't paid for it. They are told that you reported it, but not what you wrote.";

export const safety = {
  report: {
    titles: {
      critique: 'Report a problem',
      lesson: 'Report a problem',
      review: 'Report review',
      profile: 'Report profile',
      message: 'Report message',
    },
    about: {
      critique: aboutItem,
      lesson: aboutItem,
      review:
        "A person reads your report and can hide the review. Its author isn't told who sent it.",
      profile: "A person reads your report. The provider isn't told who sent it.",
      message:
        "A person reads this message and a few on either side of it, and nothing else of your conversation. They can hide it. Its sender isn't told of your report.",
    },
    reason: 'What went wrong?',
    send: 'Send report',
    sent: 'Report sent',
    see: 'See your report',
    filed: 'Your report of {{date}}',
    waiting: "You'll get a notification with our answer.",
    status: { open: 'Open', refunded: 'Refunded', hidden: 'Hidden', dismissed: 'Closed' },
  },
  refunded: 'Refunded on {{date}}',
  block: {
    open: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "You won't find or write to each other, and no new work can be booked between you. Open critiques are cancelled, and their credits returned. Booked lessons stay. You can unblock them in Settings.",
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  blocked: {
    title: 'Blocked people',
    since: 'Since {{date}}',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    lifted: '{{name}} is no longer blocked',
    empty: "You haven't blocked anyone",
    emptyHint:
      'You can block a provider from their profile, and a rider from their messages, critique or lesson.',
  },
  errors: {
    already_reported: 'We already have your report.',
    already_refunded: 'This has already been refunded.',
    report_too_late: 'Problems can be reported for {{days}} days after the charge.',
  },
};
