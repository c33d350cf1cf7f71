export const video = {
  arrived: {
    title: 'Your ride is in',
    body: 'Watch it back, or send it for a critique.',
  },
  stalled: {
    title: "Your video isn't ready to play yet",
    body: "It is saved, but Railside hasn't been able to convert it.",
  },
  converted: {
    title: 'Your video now plays',
    body: 'Watch it back, or send it for a critique.',
  },
  replayReady: {
    title: 'Your lesson replay is ready',
    body: 'Watch it back, with your coach’s notes.',
  },
  refused: {
    video_too_long: {
      title: "Your video couldn't be used",
      body: 'It is over 10 minutes long. Your ride is saved.',
    },
    video_too_large: {
      title: "Your video couldn't be used",
      body: 'It is over 4 GB. Your ride is saved.',
    },
    not_a_video: {
      title: "Your video couldn't be used",
      body: 'The file is not a video. Your ride is saved.',
    },
    video_damaged: {
      title: "Your video couldn't be used",
      body: 'The file is damaged. Your ride is saved.',
    },
  },
};
