import { randomUUID } from 'node:crypto';
import { Refusal, SECOND } from '@railside/domain/core';
import {
  isCalledOff,
  lessonTimes,
  OVERRUN_MS,
  PRESENCE_LAPSE_MS,
  sideOfSeat,
  type HeardSpan,
  type LessonTimes,
  type OutcomeReason,
} from '@railside/domain/lessons';
import {
  assertInTurn,
  muteOf,
  outOfTurn,
  roomStanding,
  UNDECIDED,
  type IceSettings,
  type JoinRequest,
  type RoomClock,
  type RoomEvent,
  type RoomStanding,
  type Signal,
} from '@railside/domain/rooms';
import {
  admitToRoom,
  closingTime,
  evidenceOf,
  logCallProgress,
  recordAttendance,
  type Recorded,
} from '../lessons/index.ts';
import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import type { Connection } from '../platform/realtime/sockets.ts';
import { claimSeat, reclaimSeat, saveMute, takenSeats, type Claim } from './claims.ts';
import { seatTaken } from './events.ts';
import { iceSettingsFor } from './ice.ts';
import { switchboardOf, type Member } from './switchboard.ts';

/** Several times what a phone sends while it renegotiates on every network that it has. */
export const TRAFFIC_LIMIT = { messages: 400, windowMs: 10 * SECOND };

/** Heartbeats are answered at once and written this often, which keeps a seat well inside its lapse. */
const LOG_EVERY_MS = PRESENCE_LAPSE_MS / 2 - SECOND;

function tell(connection: Connection, event: RoomEvent): void {
  connection.send(event);
}

function clockOf(ctx: Context, { times, closesAt }: Member): RoomClock {
  return { now: ctx.clock.now().getTime(), startAt: times.start, endAt: times.end, closesAt };
}

/** Only someone who hears nobody after the first 10 minutes needs the evidence weighed for them. */
async function standingOf(
  ctx: Context,
  { lesson, evidence }: Recorded,
  inCall: boolean,
): Promise<RoomStanding> {
  const { reason } = lesson;
  const now = ctx.clock.now().getTime();
  if (inCall || reason !== null || now < lessonTimes(lesson).noShow)
    return { ...UNDECIDED, reason };
  return roomStanding(lesson, evidence ?? (await evidenceOf(ctx, lesson)), now);
}

/** The credential lasts as long as the call could, and no longer. */
export function lessonIce(ctx: Context, userId: string, { end }: LessonTimes): IceSettings {
  return iceSettingsFor(ctx.config, userId, end + OVERRUN_MS - ctx.clock.now().getTime());
}

function seatedMember(ctx: Context, connection: Connection): Member {
  const member = switchboardOf(ctx).memberOn(connection);
  if (!member) throw outOfTurn('Join a room first.');
  const now = ctx.clock.now().getTime();
  if (now - member.traffic.since >= TRAFFIC_LIMIT.windowMs) {
    member.traffic = { since: now, count: 0 };
  }
  member.traffic.count += 1;
  if (member.traffic.count > TRAFFIC_LIMIT.messages) {
    throw new Refusal(429, 'too_many_signals', 'Too many signals. Wait a few seconds.');
  }
  return member;
}

async function vacate(ctx: Context, member: Member, ended: boolean): Promise<void> {
  const { connection, lessonId, seat, session, unlogged: voice } = member;
  const switchboard = switchboardOf(ctx);
  switchboard.disconnect(connection);
  await switchboard.tellOthers(ctx, member, { type: 'leave', from: seat, session, ended });
  await recordAttendance(ctx, lessonId, { kind: ended ? 'end' : 'leave', seat, voice });
}

/** Gives way to the same person's newer join, if that took this seat or was in another room. */
async function giveWay(ctx: Context, member: Member, newer: Claim): Promise<void> {
  const sameRoom = newer.lessonId === member.lessonId;
  if (newer.claim <= member.claim || (sameRoom && newer.seat !== member.seat)) return;
  if (newer.session !== member.session) {
    tell(member.connection, { type: 'closed', reason: 'replaced' });
  }
  if (sameRoom) switchboardOf(ctx).disconnect(member.connection);
  else await vacate(ctx, member, false);
}

function closeRoomFor(ctx: Context, connection: Connection): void {
  switchboardOf(ctx).disconnect(connection);
  tell(connection, { type: 'closed', reason: 'over' });
}

function tellOutcome(ctx: Context, member: Member, reason: OutcomeReason): void {
  member.standing = { ...UNDECIDED, reason };
  tell(member.connection, { type: 'standing', standing: member.standing });
  if (isCalledOff(member.standing)) closeRoomFor(ctx, member.connection);
}

export async function join(
  ctx: Context,
  connection: Connection,
  asked: JoinRequest,
): Promise<void> {
  const { user } = connection;
  const admission = await admitToRoom(ctx, user, asked.roomName);
  const { lesson, side, closesAt } = admission;
  const seat = asked.seat ?? (side === 'provider' ? 'coach' : 'camera');
  if (sideOfSeat(seat) !== side) throw new Refusal(403, 'wrong_seat', 'That seat is not yours.');
  const yields = !asked.takeOver && !asked.resume;
  if (yields && (await takenSeats(ctx, admission, user.id, asked.device)).includes(seat)) {
    throw new Refusal(409, 'seat_taken', 'Another of your devices is in that seat.');
  }

  const switchboard = switchboardOf(ctx);
  const before = switchboard.memberOn(connection);
  if (before && (before.lessonId !== lesson.id || before.seat !== seat)) {
    await vacate(ctx, before, false);
  }

  const session = asked.session ?? randomUUID();
  const stay = { userId: user.id, lessonId: lesson.id, seat, session };
  const claim = await (asked.resume ? reclaimSeat(ctx, stay) : claimSeat(ctx, stay, asked.device));
  if (!claim) return tell(connection, { type: 'closed', reason: 'replaced' });
  // A reconnect is in a hurry, and its next heartbeat will say that it is here.
  const current = asked.resume
    ? { lesson }
    : await recordAttendance(ctx, lesson.id, { kind: 'join', seat });

  if (!asked.resume) await emit(ctx, seatTaken, { lesson, side, replay: asked.replay });

  const times = lessonTimes(lesson);
  const member: Member = {
    ...claim,
    connection,
    times,
    closesAt: closesAt.getTime(),
    standing: await standingOf(ctx, current, asked.resume),
    loggedAt: asked.resume ? 0 : ctx.clock.now().getTime(),
    unlogged: [],
    voiceLogged: false,
    talked: current.lesson.talkedSec > 0,
    traffic: { since: 0, count: 0 },
  };
  switchboard.connect(ctx, member, {
    onClaim(newer) {
      giveWay(ctx, member, newer).catch((error: unknown) =>
        ctx.log.error({ err: error }, 'a seat was not given up'),
      );
    },
    onOutcome: (reason) => tellOutcome(ctx, member, reason),
  });
  const { mute, standing } = member;
  const [clock, ice] = [clockOf(ctx, member), lessonIce(ctx, user.id, times)];
  tell(connection, { type: 'joined', seat, clock, ice, mute, standing });
  await Promise.all([
    switchboard.tellOthers(ctx, member, { type: 'join', from: seat, session }),
    switchboard.announceClaim(ctx, claim),
  ]);
}

export async function leave(ctx: Context, connection: Connection, ended: boolean): Promise<void> {
  await vacate(ctx, seatedMember(ctx, connection), ended);
}

/** Logs a heartbeat that may change the lesson, and brings the seat up to date with it. */
async function logHeartbeat(ctx: Context, member: Member, voice: HeardSpan[]): Promise<void> {
  const { lessonId, seat } = member;
  const recorded = await recordAttendance(ctx, lessonId, { kind: 'heartbeat', seat, voice });
  member.talked = recorded.lesson.talkedSec > 0;
  member.closesAt = (await closingTime(ctx, recorded.lesson)).getTime();
  const standing = await standingOf(ctx, recorded, voice.length > 0);
  // An outcome may have been announced since the lesson was read.
  if (standing.reason !== null || member.standing.reason === null) member.standing = standing;
}

/**
 * Logs presence and voice, and is how a seat learns that its room has closed. A phone repeats its
 * voice until it is told that it was logged, so a heartbeat that is not written loses nothing.
 */
export async function heartbeat(
  ctx: Context,
  connection: Connection,
  voice: HeardSpan[],
): Promise<void> {
  const member = seatedMember(ctx, connection);
  const now = ctx.clock.now().getTime();
  const nearTheEnd = now >= member.times.end - LOG_EVERY_MS;
  // Whether voice ever arrived decides if waiting is paid, so it must not die with the phone.
  const firstVoice = voice.some(({ muted }) => !muted) && !member.voiceLogged;
  let loggedUntil = 0;
  member.unlogged = voice;
  if (nearTheEnd || firstVoice || now - member.loggedAt >= LOG_EVERY_MS) {
    const { lessonId, seat } = member;
    const routine =
      member.talked && !nearTheEnd && (await logCallProgress(ctx, lessonId, seat, voice));
    if (!routine) await logHeartbeat(ctx, member, voice);
    member.loggedAt = now;
    member.unlogged = [];
    member.voiceLogged ||= firstVoice;
    loggedUntil = Math.max(0, ...voice.map(({ to }) => to));
  }
  if (now >= member.closesAt) return closeRoomFor(ctx, connection);
  const { standing } = member;
  tell(connection, { type: 'beat', clock: clockOf(ctx, member), loggedUntil, standing });
}

export async function relay(ctx: Context, connection: Connection, signal: Signal): Promise<void> {
  const member = seatedMember(ctx, connection);
  const { lessonId, seat, session, closesAt } = member;
  assertInTurn(signal, seat);
  if (ctx.clock.now().getTime() >= closesAt) {
    throw new Refusal(410, 'room_closed', 'This lesson is over.');
  }
  await switchboardOf(ctx).send(ctx, lessonId, signal.to, { ...signal, session });
  if (signal.type === 'state' && signal.status.muteSetAt > member.mute.at) {
    member.mute = muteOf(signal.status);
    await saveMute(ctx, member, member.mute);
  }
}
