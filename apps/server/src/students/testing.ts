import { MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { recordsApi } from '@railside/domain/records';
import type { LessonRow } from '../lessons/tables.ts';
import { completedLesson } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import type { TestServer, TestUser } from '../testing/server.ts';

export interface TestPair {
  rider: TestUser;
  coach: TestUser;
}

export async function newPair(server: TestServer): Promise<TestPair> {
  return {
    rider: await server.user('rider', { credits: 1000 }),
    coach: await testProvider(server),
  };
}

/** Gives a lesson now, sends its wrap-up, and moves the clock past its end. */
export async function teach(
  server: TestServer,
  { rider, coach }: TestPair,
  summary = 'Eyes up.',
  homework: string[] = [],
): Promise<LessonRow> {
  const lesson = await completedLesson(server, rider, coach);
  await coach.call(lessonsApi.wrapUp, { params: { id: lesson.id }, body: { summary, homework } });
  await server.advance(40 * MINUTE);
  return lesson;
}

export async function checklistId(rider: TestUser, text: string): Promise<string> {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const item = items.find(({ fields }) => fields.text === text);
  if (!item) throw new Error(`The checklist has no "${text}".`);
  return item.recordId;
}
