/** The parts of a lesson's outcome. Each is the same for both sides, or has one text for each. */
export const outcomes = {
  titles: {
    provider_cancelled: {
      rider: 'Your coach cancelled your lesson',
      provider: 'You cancelled a lesson',
    },
    provider_suspended: 'Railside cancelled your lesson',
    provider_deleted: 'Lesson cancelled',
    rider_cancelled: {
      rider: 'You cancelled a lesson',
      provider: 'Your rider cancelled',
    },
    rider_cancelled_late: {
      rider: 'You cancelled a lesson',
      provider: 'Your rider cancelled late',
    },
    rider_deleted: 'Lesson cancelled',
    rider_deleted_late: 'Lesson cancelled',
    server_down: 'Lesson lost to our outage',
    provider_absent: {
      rider: 'Your coach did not come',
      provider: 'You missed the start of your lesson',
    },
    rider_absent: {
      rider: 'You missed the start of your lesson',
      provider: 'Your rider did not come',
    },
    rider_absent_provider_left: {
      rider: 'You missed the start of your lesson',
      provider: 'Your rider did not come',
    },
    missed_provider_waited: 'You missed each other',
    missed: 'You missed each other',
    never_talked: 'You did not get to talk',
    given: 'Lesson completed',
    too_little_given: 'Lesson cut short',
    taught_late: 'Lesson completed',
  },
  opening: 'With {{name}}, {{start}}.',
  talked: 'You talked for {{minutes}} min.',
  talkedBriefly: 'You talked for less than a minute.',
  causes: {
    provider_suspended: {
      rider: 'Your coach’s account is suspended.',
      provider: 'Your account is suspended.',
    },
    provider_deleted: 'Your coach deleted their account.',
    rider_deleted: 'Your rider deleted their account.',
    rider_deleted_late: 'Your rider deleted their account.',
    rider_cancelled_late: 'It was less than 24 hours away.',
    rider_absent: {
      rider:
        'Your coach was waiting 10 minutes after the start. You can join until the lesson’s end.',
      provider: 'You were waiting 10 minutes after the start.',
    },
    rider_absent_provider_left: {
      rider: 'Your coach had left.',
      provider: 'You were not in the room 10 minutes after the start.',
    },
    missed_provider_waited: {
      rider: 'Your coach came on time and waited for you.',
      provider: 'You came on time and waited.',
    },
    too_little_given: 'Less than half of the lesson was given.',
  },
  priceStands: {
    ended_early: {
      rider: 'You ended it early, so the full price stands.',
      provider: 'Your rider ended it early, so the full price stands.',
    },
    waited: {
      rider: 'The time that your coach waited for you counts too.',
      provider: 'The time that you waited counts too.',
    },
    half_given: 'Half the booked time or more is charged in full.',
  },
  charged: {
    rider: 'Credits charged: {{price}}.',
    provider: 'Credits earned: {{earned}}.',
  },
  released: {
    rider: 'Credits returned: {{price}}.',
    provider: 'The rider was not charged.',
  },
  noLongerNoShow: 'It no longer counts as a no-show, and nothing more is charged.',
  message: '“{{message}}”',
};
