/** A payout's titles use the words under which Earnings lists that status. */
export const money = {
  granted: {
    title: 'Credits added',
    body: 'Railside added {{credits}} to your wallet.',
  },
  // Phones show this too, so it says nothing of how the credits were paid for.
  bought: {
    title: 'Your credits have arrived',
    body: '{{credits}} credits were added to your wallet.',
  },
  methodChanged: {
    title: 'Your payout details were changed',
    body: "If this wasn't you, change your password and correct them under Earnings.",
  },
  payout: {
    pending: {
      title: 'Your payout is on its way',
      body: "Credits in this week's payout: {{credits}}. We will tell you when it has been paid.",
    },
    sent: {
      title: 'You have been paid',
      body: 'Credits paid out: {{credits}}.',
    },
    failed: {
      title: 'Your payout failed',
      body: 'Its {{credits}} credits are back in your earnings.',
    },
  },
  critique: {
    reported: {
      title: 'An earning is held back',
      body: '{{rider}} reported a problem with a critique. Its earning stays out of payouts until we decide.',
    },
    dismissed: {
      title: 'You keep your earning',
      body: "We closed {{rider}}'s report of a critique, with no refund.",
    },
    refunded: {
      title: 'Your critique with {{provider}} was refunded',
      body: 'Credits returned: {{credits}}. {{reason}}',
    },
    reversed: {
      title: 'A critique was refunded',
      body: '{{rider}} has the credits back, and your earning for it was taken back.',
    },
  },
  lesson: {
    reported: {
      title: 'An earning is held back',
      body: '{{rider}} reported a problem with a lesson. Its earning stays out of payouts until we decide.',
    },
    dismissed: {
      title: 'You keep your earning',
      body: "We closed {{rider}}'s report of a lesson, with no refund.",
    },
    refunded: {
      title: 'Your lesson with {{provider}} was refunded',
      body: 'Credits returned: {{credits}}. {{reason}}',
    },
    reversed: {
      title: 'A lesson was refunded',
      body: '{{rider}} has the credits back, and your earning for it was taken back.',
    },
  },
};
