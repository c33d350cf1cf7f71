export const threads = {
  severalFrom: '{{name}} ({{unread}} messages)',
  sentRide: 'Sent you a ride.',
  sentCard: 'Sent you an attachment.',
};
