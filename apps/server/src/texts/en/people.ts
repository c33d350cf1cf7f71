export const people = {
  decision: {
    approve: {
      title: "You're approved",
      body: 'Set your prices, and riders can find you.',
    },
    reject: {
      title: 'Your application was not approved',
      body: '{{reason}}',
    },
    suspend: {
      title: 'Your profile is suspended',
      body: '{{reason}}',
    },
    reinstate: {
      title: 'Your profile is active again',
      body: 'You can take critiques and lessons.',
    },
  },
  reviewed: {
    title: 'New review',
    body: '{{rider}} gave you {{stars}} out of 5.',
  },
  reportAnswered: {
    title: 'We answered your report',
    body: '{{answer}}',
  },
};
