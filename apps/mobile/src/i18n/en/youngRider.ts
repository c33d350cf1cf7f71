export const youngRider = {
  title: 'Rider under 18',
  none: 'Is this account for your child? Name them here.',
  explain:
    'Their coaches will see that they are under 18. Every message comes to you. A lesson is recorded only if you agree each time, so replays that you have already asked for are turned off.',
  name: 'Their name',
  nameHint: 'A first name is enough.',
  remove: 'No one under 18 rides on this account',
  pill: '{{name}}, under 18',
  notice: 'The rider is {{name}}, who is under 18',
  heldBy: '{{parent}} is their parent or guardian, and gets every message.',
  thread: '{{name}} is under 18. You are writing to their parent.',
  replay: {
    label: 'I agree to {{name}} being recorded',
    hint: 'A parent’s consent, for this lesson only. The replay is yours to keep or delete, and the coach can watch it for 14 days.',
    eachTime: 'To get a replay of {{name}}, agree to it on each lesson’s page.',
  },
};
