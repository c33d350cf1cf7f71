import { MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { studentsApi } from '@railside/domain/students';
import { checklistId } from '../../apps/server/src/students/testing.ts';
import { completedLesson, testLesson } from '../../apps/server/src/testing/lessons.ts';
import { AWKWARD_TEXT } from '../../apps/server/src/testing/market.ts';
import { playableRide } from '../../apps/server/src/testing/media.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord, editRecord } from '../../apps/server/src/testing/records.ts';
import { press } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';

test('a coach follows a student between lessons, for as long as the rider shares', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider', { credits: 100, displayName: 'Inés' });
  const coach = await testProvider(server, { displayName: 'Coach' });
  const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
  const { id } = await completedLesson(server, rider, coach);
  const body = { summary: 'Lift your inside hand.', homework: ['Square halts'] };
  await coach.call(lessonsApi.wrapUp, { params: { id }, body });
  const next = await testLesson(server, rider, coach, { startsInMin: 7 * 24 * 60 });
  const ride = await playableRide(server, rider, { horseId, title: 'Halts at home' });
  await editRecord(rider, 'ride', ride.id, {
    rideDate: new Date(Date.now() + 10 * MINUTE).toISOString().slice(0, 10),
    workedOn: [await checklistId(rider, 'Square halts')],
  });

  const hers = await open(coach, `/app/lessons/${next.id}`);
  await expect(hers.getByText('Lift your inside hand.')).toBeVisible();
  await expect(hers.getByText("Inés isn't sharing a journal")).toBeVisible();

  const phone = await open(rider, `/app/horses/${horseId}`);
  await press(phone, 'Share this journal with a coach');
  await phone.getByRole('switch', { name: 'Coach' }).click();
  await hers.getByTestId('shared-ride').click();
  await expect(hers.locator('video')).toHaveJSProperty('error', null);
  await expect(hers.getByRole('heading', { name: 'Halts at home' })).toBeVisible();
  await screenshot(hers, 'shared-ride');

  await phone.getByRole('switch', { name: 'Coach', checked: true }).click();
  await expect(hers.getByText("This ride isn't shared any more")).toBeVisible();
  await expect(hers.locator('video')).toHaveCount(0);

  await hers.goto('/app/students');
  await hers.getByTestId('student-row').filter({ hasText: '1 homework item' }).click();
  await expect(hers.getByText('Practised once')).toBeVisible();

  // A note that is written with no signal outlasts the page that it was written on.
  await hers.route('**/notes/*', (route) => route.abort());
  await hers.getByRole('radio', { name: 'Notes' }).click();
  await press(hers, 'Add a note');
  await hers.getByLabel('Your note').fill(AWKWARD_TEXT);
  await press(hers, 'Save');
  await expect(hers.getByTestId('private-note')).toContainText('waiting to send');
  await hers.reload();
  await hers.unrouteAll();
  const notes = () => coach.call(studentsApi.notes, { params: { userId: rider.id }, query: {} });
  await expect.poll(notes).toMatchObject({ items: [{ text: AWKWARD_TEXT }] });
});
