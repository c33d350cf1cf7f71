export const recording = {
  ask: {
    label: 'Record a replay',
    hint: 'Your picture and both voices, yours to keep or delete. Your coach can watch it for 14 days.',
    unallowed: 'Your coach doesn’t allow replays at the moment.',
  },
  outlook: {
    expected:
      'Expect a replay, as long as your coach teaches from a browser. Either of you can stop it.',
    not_allowed: 'Don’t expect a replay: your coach doesn’t allow them at the moment.',
    coach_stopped: 'Don’t expect a replay: your coach has turned it off for this lesson.',
    no_recorder:
      'Don’t count on a replay. It needs your coach at a browser that can record, and they last used something else.',
    no_room: 'A replay may not fit in your storage. Delete rides with videos to make room.',
  },
  settings: {
    title: 'Replays',
    label: 'Allow replays',
    hint: 'When a rider asks, their picture and both voices are recorded. The replay is theirs, and you can watch it for 14 days. Either of you can stop it.',
    needsBrowser:
      'Recording runs in your browser, so teach from a computer. The phone app can’t record.',
  },
  coach: {
    label: 'Record this lesson',
    asked: '{{name}} has asked for a replay.',
    notAllowed: '{{name}} has asked for a replay, and you don’t allow replays.',
    cannot: 'This device can’t record. Join from an up-to-date browser on a computer.',
    sending:
      'Still sending {{length}} of the replay. If you close this tab, it waits until you next open Railside here.',
  },
  room: {
    recording: 'Recording',
    ready: 'Replay on',
    unable: {
      rider: 'No replay: your coach’s device can’t record',
      provider: 'No replay: this device can’t record',
    },
    stoppedByMe: 'Not recording',
    stoppedByOther: {
      rider: 'Your coach stopped the recording',
      provider: 'The rider stopped the recording',
    },
    stop: 'Stop',
    stopLabel: 'Stop recording',
    again: 'Record',
    againLabel: 'Record again',
  },
  voiceOnly: 'Voice only',
  errors: {
    no_replay: 'This lesson has no replay.',
  },
};
