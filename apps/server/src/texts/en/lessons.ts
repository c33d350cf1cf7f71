export const lessons = {
  booked: {
    title: 'Lesson booked',
    body: 'With {{name}}, {{start}}.',
  },
  moved: {
    title: 'Lesson moved',
    body: 'With {{name}}, now {{start}}. It was {{from}}.',
  },
  reminder: {
    title: 'Your lesson starts soon',
    body: 'With {{name}}, {{start}}.',
  },
  entered: {
    rider: {
      title: 'Your coach is in the room',
      body: 'With {{name}}, {{start}}.',
    },
    provider: {
      title: 'Your rider is in the room',
      body: 'With {{name}}, {{start}}.',
    },
  },
  wrapUp: {
    title: 'Your lesson notes are in',
    body: 'With {{name}}, {{start}}.',
  },
  waived: {
    title: 'Your cancellation fee was waived',
    body: 'With {{name}}, {{start}}. Credits returned: {{price}}.',
  },
  calendar: {
    feed: 'Railside lessons',
    title: 'Riding lesson with {{name}}',
    kept: 'This time is kept for your standing lesson. It is not booked yet.',
    howToJoin: 'Join in the Railside app. The room opens 5 minutes before the start.',
  },
};
