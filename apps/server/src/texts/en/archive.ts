const SHEETS = `The .csv files open in any spreadsheet. One that would be empty is left out.
Times are in {{zone}}. An apostrophe before =, +, - or @ keeps a spreadsheet from running that text.
Files.csv lists every other file, and marks any that the server did not have.
`;

export const archive = {
  readMe: 'Read me',
  videos: {
    all: 'This archive has all your videos.',
    none: 'This archive has no videos. Download it again to get them.',
    year: 'This archive has only your videos of {{year}}.',
  },
  guide: {
    rider: `Your Railside data

{{videos}}

Rides.csv: your ride log. Railside can import it again.
Horses, Care, Plans, Work on next, Bookmarks: the rest of your journal.
Journal.json: the whole journal with every field, for other programs.
Critiques, Lessons: summaries, wrap-ups and homework.
Messages, Reviews, Credits, Orders, Profile: your account.
Videos, Lesson replays: as they were uploaded, so they may say where they were filmed.
Attachments, Photos: your horses' papers and pictures.
Critique voices: what your coaches said. Their drawings play only in Railside.

A "Railside ID" ties a line or a file to its ride or care entry.
${SHEETS}`,
    provider: `Your Railside data

Profile, Weekly hours: what riders see of you.
Critiques, Lessons: your summaries, wrap-ups and homework.
Notes on students, Messages, Reviews: your work with riders.
Credits, Payouts: what you earned and were paid.
Photos, Certificates: what you applied with.

Videos, replays and narrations belong to your riders, so they are not here.
${SHEETS}`,
  },
};
