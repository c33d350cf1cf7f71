/** A side with no text here is not told. Neither side learns who blocked whom. */
export const critiques = {
  requested: {
    provider: {
      title: '{{rider}} asks for a critique',
      body: 'Answer by {{due}}. You earn {{earned}}.',
    },
  },
  accepted: {
    rider: {
      title: '{{provider}} accepted your ride',
      body: 'Your critique is due by {{due}}.',
    },
  },
  declined: {
    rider: {
      title: '{{provider}} declined your request',
      body: '“{{reason}}” Credits returned: {{credits}}.',
    },
  },
  delivered: {
    rider: {
      title: 'Your critique is ready',
      body: 'Watch your ride with {{provider}}.',
    },
  },
  unanswered: {
    rider: {
      title: 'Your request expired',
      body: "{{provider}} didn't answer in time. Credits returned: {{credits}}.",
    },
    provider: {
      title: 'A request expired',
      body: "{{rider}}'s request wasn't answered in time.",
    },
  },
  undelivered: {
    rider: {
      title: 'Your critique expired',
      body: "{{provider}} didn't send it in time. Credits returned: {{credits}}.",
    },
    provider: {
      title: 'A critique expired',
      body: "{{rider}}'s critique wasn't sent in time.",
    },
  },
  withdrawn: {
    provider: {
      title: '{{rider}} withdrew their request',
      body: 'It has left your queue.',
    },
  },
  handed_back: {
    rider: {
      title: '{{provider}} handed your ride back',
      body: '“{{reason}}” Credits returned: {{credits}}.',
    },
  },
  blocked: {
    rider: {
      title: 'Your critique was cancelled',
      body: 'You and {{provider}} can no longer work together. Credits returned: {{credits}}.',
    },
    provider: {
      title: 'A critique was cancelled',
      body: 'You and {{rider}} can no longer work together.',
    },
  },
  suspended: {
    rider: {
      title: 'Your critique was cancelled',
      body: 'The provider is no longer available. Credits returned: {{credits}}.',
    },
  },
  provider_left: {
    rider: {
      title: 'Your critique was cancelled',
      body: 'The provider is no longer available. Credits returned: {{credits}}.',
    },
  },
  duplicate: {
    rider: {
      title: 'A repeated request was cancelled',
      body: '{{provider}} had this ride twice, and keeps one request. Credits returned: {{credits}}.',
    },
    provider: {
      title: 'A repeated request was cancelled',
      body: '{{rider}} sent the same ride twice. You keep one request.',
    },
  },
  rider_left: {
    provider: {
      title: 'A critique was cancelled',
      body: 'The rider closed their account.',
    },
  },
};
