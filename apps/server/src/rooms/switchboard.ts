import {
  SEATS,
  type LessonTimes,
  type HeardSpan,
  type OutcomeReason,
  type Seat,
} from '@railside/domain/lessons';
import type { RoomEvent, RoomStanding } from '@railside/domain/rooms';
import { onOutcome } from '../lessons/index.ts';
import { publish, type Bus } from '../platform/realtime/bus.ts';
import type { Context } from '../platform/context.ts';
import type { Connection } from '../platform/realtime/sockets.ts';
import type { Claim } from './claims.ts';

/** A socket of this process that holds a seat. It is lost with the process, and the phone rejoins. */
export interface Member extends Claim {
  connection: Connection;
  times: LessonTimes;
  closesAt: number;
  standing: RoomStanding;
  /** When the attendance log was last written, and the voice reported since. */
  loggedAt: number;
  unlogged: HeardSpan[];
  /** Some unmuted voice that this socket reported is in the log. */
  voiceLogged: boolean;
  /** Until the two have talked, no heartbeat is routine, so the short way is not tried. */
  talked: boolean;
  /** How many messages it has sent since `since`. */
  traffic: { since: number; count: number };
}

export interface MemberListener {
  /** Hears of each of this person's joins, on any process. */
  onClaim(claim: Claim): void;
  onOutcome(reason: OutcomeReason): void;
}

interface Line {
  member: Member;
  unsubscribe: (() => void)[];
}

const seatTopic = (lessonId: string, seat: Seat): string => `seat:${lessonId}:${seat}`;
const claimsTopic = (userId: string): string => `claims:${userId}`;

/** Carries events to seats: straight to a socket of this process, and over the bus to any other. */
class Switchboard {
  private readonly byConnection = new WeakMap<Connection, Line>();
  private readonly bySeat = new Map<string, Member>();
  private readonly watched = new WeakSet<Connection>();

  memberOn(connection: Connection): Member | undefined {
    return this.byConnection.get(connection)?.member;
  }

  connect(ctx: Context, member: Member, listener: MemberListener): void {
    const { connection, lessonId, seat, userId } = member;
    const topic = seatTopic(lessonId, seat);
    this.disconnect(connection);
    if ((this.bySeat.get(topic)?.claim ?? 0) < member.claim) this.bySeat.set(topic, member);
    this.byConnection.set(connection, {
      member,
      unsubscribe: [
        ctx.bus.subscribe<RoomEvent>(topic, (event) => connection.send(event)),
        ctx.bus.subscribe(claimsTopic(userId), listener.onClaim),
        onOutcome(ctx, lessonId, listener.onOutcome),
      ],
    });
    if (!this.watched.has(connection)) connection.onClose(() => this.disconnect(connection));
    this.watched.add(connection);
  }

  disconnect(connection: Connection): void {
    const line = this.byConnection.get(connection);
    if (!line) return;
    this.byConnection.delete(connection);
    for (const unsubscribe of line.unsubscribe) unsubscribe();
    const topic = seatTopic(line.member.lessonId, line.member.seat);
    if (this.bySeat.get(topic) === line.member) this.bySeat.delete(topic);
  }

  /** An event for an empty seat is dropped: whoever joins it is sent everything afresh. */
  async send(ctx: Context, lessonId: string, to: Seat, event: RoomEvent): Promise<void> {
    const topic = seatTopic(lessonId, to);
    const here = this.bySeat.get(topic);
    if (here) here.connection.send(event);
    else await publish(ctx, topic, event);
  }

  async tellOthers(ctx: Context, from: Member, event: RoomEvent): Promise<void> {
    const others = SEATS.filter((seat) => seat !== from.seat);
    await Promise.all(others.map((seat) => this.send(ctx, from.lessonId, seat, event)));
  }

  announceClaim(ctx: Context, claim: Claim): Promise<void> {
    return publish(ctx, claimsTopic(claim.userId), claim);
  }
}

const byProcess = new WeakMap<Bus, Switchboard>();

export function switchboardOf({ bus }: Context): Switchboard {
  const switchboard = byProcess.get(bus) ?? new Switchboard();
  byProcess.set(bus, switchboard);
  return switchboard;
}
