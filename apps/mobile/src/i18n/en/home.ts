export const home = {
  uploadRide: 'Upload a ride',
  logRide: 'Log a ride',
  firstHorse: 'Add your first horse',
  firstHorseHint: "Rides, lessons and critiques collect on each horse's page.",
  addHorse: 'Add a horse',
  importRides: 'Import a ride log',
  latestRide: 'Latest ride',
  findCoach: 'Find a provider',
  findCoachHint: 'Get a ride critiqued, or book a live lesson.',
  lessons: 'Lessons',
  critiques: 'Critiques',
};
