import { critiquesApi } from '@railside/domain/critiques';
import {
  button,
  crashAndReopen,
  critiqueAt,
  finishAndSend,
  narrateUntil,
  narrationSeconds,
  shown,
} from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('an unbroken narration saves itself at silences, and a crash costs only the open segment', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'accepted', { seconds: 60 });
  const params = { id };
  const crashing = await open(provider, `/app/critiques/${id}/studio`);
  await button(crashing, 'Record voice').click();
  await button(crashing, 'Play').click();
  // A segment closes at the first silence after 20 seconds, whenever that comes.
  const sentAhead = async (): Promise<number> =>
    (await provider.call(critiquesApi.voice, { params })).items.length;
  await expect.poll(sentAhead, { timeout: 120_000 }).toBeGreaterThan(0);
  await narrateUntil(crashing, (await narrationSeconds(crashing)) + 2);

  const page = await crashAndReopen(crashing, provider);
  const kept = await narrationSeconds(page);
  expect(kept).toBeGreaterThanOrEqual(20);
  await button(page, 'Resume voice').click();
  await narrateUntil(page, kept + 3);
  await finishAndSend(page, 'Sit deeper into the stop, and keep your eyes up.');
  await expect(shown(page, 'Delivered')).toBeVisible();
  const { durationSec } = await rider.call(critiquesApi.narration, { params });
  expect(durationSec).toBeGreaterThan(kept + 2.5);
});
