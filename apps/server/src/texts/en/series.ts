const withAt = 'With {{name}}, {{start}}.';

export const series = {
  startedWeekly: {
    title: 'New standing lesson',
    body: 'With {{name}}, every week from {{start}}.',
  },
  startedFortnightly: {
    title: 'New standing lesson',
    body: 'With {{name}}, every second week from {{start}}.',
  },
  booked: {
    title: 'Your standing lesson is booked',
    body: `${withAt} Credits held: {{price}}.`,
  },
  waiting: {
    needs_credits: {
      title: 'Add credits to keep your lesson',
      body: `${withAt} Credits needed: {{price}}. Add them by {{by}} and it is booked. Otherwise this week is let go.`,
    },
    needs_price: {
      title: 'Your lesson has a new price',
      body: `${withAt} It is now {{price}} credits, up from {{was}}. Accept that by {{by}}, or this week is let go.`,
    },
  },
  letGo: {
    needs_credits: {
      title: 'A week was let go',
      body: `${withAt} There were not enough credits to book it. Later weeks are still kept.`,
    },
    needs_price: {
      title: 'A week was let go',
      body: `${withAt} The new price was not accepted in time. Later weeks are still kept.`,
    },
    outage: {
      title: 'A week was let go',
      body: `${withAt} We could not book it in time, and you were not charged. Later weeks are still kept.`,
    },
    forProvider: {
      title: 'A week was let go',
      body: `${withAt} It was not booked in time, so that slot is free.`,
    },
  },
  notKept: {
    title: 'One week is not free',
    body: `${withAt} That time cannot be kept. You can pick another for that week.`,
  },
  lost: {
    one: {
      title: 'No lesson that week',
      body: '{{name}} is no longer free on {{start}}. You can pick another time.',
    },
    several: {
      title: 'Some weeks are off',
      body: '{{name}} is no longer free for {{weeks}} of your weeks, the first on {{start}}. You can pick other times.',
    },
  },
  back: {
    one: { title: 'A week is back on', body: withAt },
    several: {
      title: 'Your weeks are back on',
      body: '{{weeks}} weeks with {{name}} are kept again, the first on {{start}}.',
    },
  },
  zoneChanged: {
    title: 'Your standing lesson has a new time',
    body: '{{name}} changed time zone, so {{from}} becomes {{start}}, and later weeks follow. Booked lessons stay as they are.',
  },
  skipped: { title: 'A week was skipped', body: withAt },
  ended: { title: 'Standing lesson ended', body: '{{name}} ended your standing lesson.' },
  stopped: {
    title: 'Standing lesson ended',
    body: 'Your standing lesson with {{name}} cannot go on. No more weeks will be booked.',
  },
  proposal: {
    lesson: {
      title: '{{name}} proposes a lesson',
      body: '{{start}}. Credits held if you accept: {{price}}.',
    },
    move: {
      title: '{{name}} proposes a new time',
      body: '{{start}}, instead of {{from}}.',
    },
    declined: { title: 'Your proposal was declined', body: withAt },
    withdrawn: { title: 'A proposal was withdrawn', body: withAt },
  },
};
