import type { Page } from '@playwright/test';
import { accountsApi } from '@railside/domain/accounts';
import { LANGUAGES } from '@railside/domain/core';
import { proposalsApi, seriesApi } from '@railside/domain/series';
import { and, eq, sql } from 'drizzle-orm';
import { critiqueRequests } from '../../apps/server/src/critiques/tables.ts';
import { DEMO_HORSE_IDS } from '../../apps/server/src/demo/journal.ts';
import { lessons } from '../../apps/server/src/lessons/tables.ts';
import { only } from '../../apps/server/src/platform/db/database.ts';
import { records } from '../../apps/server/src/records/tables.ts';
import { clientFor } from '../../apps/server/src/testing/client.ts';
import { testLesson } from '../../apps/server/src/testing/lessons.ts';
import { accessibilityFaults } from '../support/axe.ts';
import { signInTab } from '../support/browser.ts';
import { expect, screenshot, test, type ServerProcess } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';

const SMALLEST_PHONE = { width: 320, height: 568 };

test.use({ ownServer: { demoData: true } });

/** Each kind of user, with the address of every screen that they can open. */
async function tours(server: ServerProcess) {
  const { db } = server.ctx;
  const rider = await server.anonymous.call(accountsApi.demoSignIn, { body: { role: 'rider' } });
  const coach = await server.anonymous.call(accountsApi.demoSignIn, { body: { role: 'provider' } });
  const horse = DEMO_HORSE_IDS.juniper;
  const filmed = and(
    eq(records.ownerId, rider.user.id),
    sql`${records.fields}->>'playable' = 'true'`,
  );
  const ride = only(await db.select().from(records).where(filmed)).id;
  const lesson = only(
    await db
      .select()
      .from(lessons)
      .where(and(eq(lessons.riderId, rider.user.id), eq(lessons.status, 'completed'))),
  ).id;
  const room = (await testLesson(server, rider.user, coach.user, { horseId: horse })).id;
  const critiques = await db
    .select()
    .from(critiqueRequests)
    .where(eq(critiqueRequests.providerId, coach.user.id));
  const critique = only(critiques.filter(({ status }) => status === 'delivered')).id;
  const open = only(
    critiques.filter(({ status }) => status === 'accepted' || status === 'in_review'),
  ).id;
  const asRider = clientFor(server.url, rider.accessToken);
  const series = (await asRider.call(seriesApi.list)).items[0]?.id;
  const week = (await asRider.call(seriesApi.keptWeeks)).items[0]?.id;
  const proposal = (await asRider.call(proposalsApi.list)).items[0]?.id;

  return {
    visitor: {
      session: null,
      paths: 'welcome sign-in sign-up forgot-password reset-password terms',
    },
    newcomer: { session: (await server.user(null)).session, paths: 'role delete-account' },
    applicant: { session: (await server.user('provider')).session, paths: '' },
    rider: {
      session: rider,
      paths: `home horses find coaching wallet buy-credits notifications
        settings settings/password settings/email settings/email/change delete-account blocked report/lesson/${lesson}
        standing/${series} weeks/${week}/move proposals/${proposal}
        horses/${horse} horses/${horse}/care horse-form checklist sync-problems import
        rides/${ride} rides/${ride}/play rides/${ride}/compare ride-form ride-search record
        providers/${coach.user.id} request-critique?providerId=${coach.user.id} critiques/${critique}
        calendar plan-form ride-timer rides/${ride}/stopwatch
        providers/${coach.user.id}/book lessons/${lesson} messages messages/${coach.user.id} arena-check lessons/${room}/room`,
    },
    coach: {
      session: coach,
      paths: `queue lessons earnings you application pricing availability messages/${rider.user.id}
        messages public-page payout-method students/${rider.user.id}/propose
        students students/${rider.user.id} week
        critiques/${open} critiques/${open}/studio lessons/${room} lessons/${room}/room`,
    },
  };
}

/** Goes to an address as the browser's Forward button does, without loading the app again. */
async function visit(page: Page, path: string): Promise<void> {
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 50))),
  );
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
  // A screen that this user does not have would leave the address of another.
  expect(page.url()).toContain(`/app/${path}`);
}

for (const locale of LANGUAGES) {
  test(`every screen fits the smallest phone and is accessible, in ${locale}`, async ({
    open,
    server,
  }) => {
    test.slow();
    const faults: string[] = [];
    for (const [who, { session, paths }] of Object.entries(await tours(server))) {
      const page = await open(null, '/app/', {
        locale,
        viewport: SMALLEST_PHONE,
        reducedMotion: 'reduce',
        prepare: async (tab) => session && signInTab(tab, session),
      });
      await page.getByRole('button').first().waitFor();
      for (const path of paths.split(/\s+/)) {
        await visit(page, path);
        const name = `${who} ${locale} ${path.replace(/[\da-f-]{36}/g, 'id')}`;
        await screenshot(page, name.replace(/\W+/g, '-'));
        const found = await layoutFaults(page);
        // Roles, labels and contrast are the same in each language, and axe is slow.
        if (locale === 'en') found.push(...(await accessibilityFaults(page)));
        if (await page.getByText(/^(This didn't load|No se pudo cargar)$/).count())
          found.push('did not load');
        faults.push(...found.map((fault) => `${name}: ${fault}`));
      }
      await page.close();
    }
    expect(faults).toEqual([]);
  });
}
