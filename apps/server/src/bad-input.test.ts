import { expect, test } from 'vitest';
import { sendBadInput } from './testing/bad-input/run.ts';
import { startTestServer } from './testing/server.ts';
import { auditBooks } from './wallet/audit.ts';

test('generated bad input on every route and socket message is refused, never failed on', async () => {
  const server = await startTestServer();
  const { subjects, db } = server.ctx;
  const findings = await sendBadInput(server, 1, 8);

  expect(findings.faults).toEqual([]);
  expect(findings.routes).toBe(
    subjects.flatMap(({ routes = [], demoRoutes = [] }) => [...routes, ...demoRoutes]).length,
  );
  expect(findings.messageTypes).toBeGreaterThan(0);
  expect((await auditBooks(db)).faults).toEqual([]);
}, 300_000);
