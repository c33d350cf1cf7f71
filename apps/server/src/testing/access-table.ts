import { randomUUID } from 'node:crypto';
import { accountsApi as accounts } from '@railside/domain/accounts';
import { archiveApi } from '@railside/domain/archive';
import type { Route, RouteInput } from '@railside/domain/core';
import { critiquesApi as critiques } from '@railside/domain/critiques';
import { importsApi } from '@railside/domain/imports';
import { demoLessonsApi, lessonsApi as lessons } from '@railside/domain/lessons';
import { clipsApi, followApi, mediaApi, uploadsApi as uploads } from '@railside/domain/media';
import { mailApi as mail } from '@railside/domain/mail';
import { notificationsApi as notifications } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { ordersApi as orders } from '@railside/domain/orders';
import { payoutMethodApi } from '@railside/domain/payouts';
import { providersApi as providers } from '@railside/domain/providers';
import { recordsApi as records } from '@railside/domain/records';
import { replaysApi as replays } from '@railside/domain/replays';
import { reviewsApi as reviews } from '@railside/domain/reviews';
import { demoCameraApi, roomsApi as rooms } from '@railside/domain/rooms';
import { safetyApi as safety } from '@railside/domain/safety';
import { proposalsApi as proposals, seriesApi as series } from '@railside/domain/series';
import { statusApi } from '@railside/domain/status';
import {
  calendarFeedApi,
  journalSharesApi as shares,
  studentsApi as students,
} from '@railside/domain/students';
import { termsApi } from '@railside/domain/terms';
import { threadsApi as threads } from '@railside/domain/threads';
import { walletApi as wallet } from '@railside/domain/wallet';
import type { World } from './access-world.ts';
import type { Extras } from './client.ts';
import { REASON } from './market.ts';

export const STRANGERS = ['signedOut', 'rider', 'provider', 'pending', 'suspended'] as const;

/** A status for each of `STRANGERS`, in that order. 200 stands for any success. */
type Answers = [number, number, number, number, number];

const every = (status: number): Answers => [status, status, status, status, status];
const users = (status = 200): Answers => [401, status, status, status, status];
const riders = (status = 200): Answers => [401, status, 403, 403, 403];
const providersOnly = (status = 200, inactive = status): Answers => [
  401,
  403,
  status,
  inactive,
  inactive,
];

export interface Entry {
  route: Route;
  answers: Answers;
  input: (world: World) => Extras;
  /** Someone for whom the same request succeeds, which shows that it names a real item. */
  insider?: 'owner' | 'coach';
}

function entry<R extends Route>(
  route: R,
  answers: Answers,
  input?: (world: World) => RouteInput<R> & Extras,
  insider?: Entry['insider'],
): Entry {
  return { route, answers, input: input ?? (() => ({})), insider };
}

const email = 'nobody@example.com';
const password = 'not the password';
const rideLog = 'Date,Horse,Minutes\n2026-05-04,Juniper,30\n';
const ofCoach = (w: World) => ({ params: { id: w.coach.id }, query: {} });
const ofOwner = (w: World) => ({ params: { userId: w.owner.id }, query: {} });
/** Only the suspended provider has a thread with the owner, from the work that they once had. */
const withOwner: Answers = [401, 404, 404, 404, 200];
const ofLesson = (w: World) => ({ params: { id: w.lesson.id } });
const ofSeries = (w: World) => ({ params: { id: w.standing.seriesId } });
const ofWeek = (w: World) => ({ params: { id: w.standing.weekId } });
const ofProposal = (n: number) => (w: World) => ({
  params: { id: w.standing.proposalIds[n] ?? '' },
});
const ofNote = (w: World) => ({ params: { id: w.pastLessonId, noteId: w.partId } });
const ofStudent = (w: World) => ({ params: { userId: w.owner.id }, query: {} });
const ofPrivateNote = (w: World) => ({ params: { userId: w.owner.id, noteId: w.partId } });
const ofShare = (w: World) => ({ params: { horseId: w.horseId, providerId: w.coach.id } });
const ofUpload = (w: World) => ({ params: { id: w.uploadId } });
const ofSegment = (w: World) => ({ params: { id: w.critiques.inReview, segmentId: w.partId } });
const inReview = (w: World) => ({ params: { id: w.critiques.inReview } });
const delivered = (w: World) => ({ params: { id: w.critiques.delivered } });

/** What each route answers a stranger who names another rider's items. Insiders go in this order. */
export const ACCESS_TABLE: Entry[] = [
  ...[...Object.values(statusApi), rooms.ping].map((route) => entry(route, every(200))),

  entry(accounts.signUp, every(200), () => ({
    body: { email: `${randomUUID()}@example.com`, password, displayName: 'New' },
  })),
  entry(accounts.signIn, every(401), () => ({ body: { email, password } })),
  entry(accounts.refresh, every(401), () => ({ body: { refreshToken: 'unknown' } })),
  entry(accounts.signOut, every(200), () => ({ body: { refreshToken: 'unknown' } })),
  entry(accounts.resetPassword, every(403), (w) => ({
    body: { email: w.owner.email, code: 'GUESS', newPassword: password },
  })),
  entry(accounts.demoSignIn, every(404), () => ({ body: { role: 'rider' as const } })),
  entry(accounts.shortenSession, users()),
  entry(accounts.me, users()),
  entry(accounts.changeProfile, users(), () => ({ body: { language: 'en' as const } })),
  entry(termsApi.get, every(200)),
  entry(accounts.confirm, users(), () => ({ body: { adult: true as const } })),
  entry(accounts.setYoungRider, riders(), () => ({ body: { name: null } })),
  entry(accounts.chooseRole, [401, 200, 409, 409, 409], () => ({
    body: { role: 'rider' as const },
  })),
  entry(accounts.changePassword, users(403), () => ({
    body: { currentPassword: password, newPassword: password },
  })),
  entry(accounts.deleteAccount, users(403), () => ({ body: { password } })),

  entry(notifications.list, users()),
  entry(notifications.unread, users()),
  entry(notifications.markRead, users(), () => ({ body: {} })),
  entry(notifications.registerDevice, users(), () => ({ body: { token: 't', platform: 'ios' } })),

  entry(mail.forgotPassword, every(200), () => ({
    body: { email: `${randomUUID()}@example.com` },
  })),
  entry(mail.settings, users()),
  entry(mail.choose, users(), () => ({ body: { topics: [], on: false } })),
  entry(mail.confirm, users(403), () => ({ body: { code: 'guess!' } })),
  entry(mail.sendCode, users()),
  entry(mail.changeAddress, users(403), () => ({ body: { email, password } })),
  entry(mail.keepAddress, users()),
  entry(mail.seen, users(), (w) => ({ body: { itemId: w.lesson.id } })),
  ...[mail.confirmPage, mail.confirmByLink, mail.unsubscribePage, mail.unsubscribe].map((route) =>
    entry(route, every(404), (w) => ({ query: { token: `${w.owner.id}.guess` } })),
  ),
  entry(mail.openPage, every(200), () => ({ query: { kind: 'wallet' as const } })),
  entry(mail.demoPage, every(200)),

  entry(wallet.wallet, riders()),
  entry(wallet.packs, riders()),
  entry(wallet.topUp, riders(), () => ({ body: { receipt: `credits_100:${randomUUID()}` } })),
  entry(wallet.history, users()),
  entry(wallet.earnings, providersOnly()),
  entry(payoutMethodApi.get, providersOnly()),
  entry(payoutMethodApi.set, users(403), () => ({
    body: { kind: 'bank' as const, details: REASON, password },
  })),
  entry(orders.shop, riders()),
  entry(orders.place, riders(409), () => ({
    body: { packId: 'credits_50', amountMinor: 1, currency: 'USD' },
  })),
  entry(orders.cancel, riders(404), () => ({ params: { id: randomUUID() } })),

  entry(providers.search, users()),
  entry(providers.get, users(), ofCoach),
  entry(providers.photo, every(404), (w) => ({
    params: { id: w.coach.id, key: w.photoKey },
    query: {},
  })),
  entry(providers.ownPage, providersOnly()),
  entry(providers.turnPage, providersOnly(200, 403), () => ({ body: { on: true } })),
  // The coach has turned this page off.
  entry(providers.page, every(404), () => ({ params: { slug: 'coach' }, query: {} })),
  entry(providers.pagePicture, every(404), () => ({ params: { slug: 'coach' } })),
  entry(providers.mine, providersOnly()),
  entry(providers.apply, providersOnly(422), (w) => ({ body: w.application })),
  entry(providers.edit, providersOnly(200, 403), (w) => ({
    body: { ...w.application, photoKey: undefined },
  })),
  entry(providers.setPrices, providersOnly(200, 403), () => ({
    body: { critiquePrice: 20, livePricePer30: 40 },
  })),

  entry(records.pull, riders()),
  entry(records.push, riders(404), (w) => ({
    body: {
      changes: [{ id: randomUUID(), kind: 'ride' as const, recordId: w.rideId, deleted: true }],
    },
  })),
  entry(records.ride, users(404), (w) => ({ params: { id: w.rideId } }), 'owner'),
  entry(importsApi.importRides, riders(), () => ({ query: {}, file: rideLog })),
  entry(importsApi.pastImports, riders()),
  entry(importsApi.undoImport, riders(404), () => ({ params: { id: randomUUID() } })),
  entry(importsApi.exportRides, riders()),
  entry(importsApi.exportParts, riders()),

  entry(
    mediaApi.addPhoto,
    users(409),
    (w) => ({ query: { key: w.photoKey }, file: w.photo }),
    'owner',
  ),
  entry(
    mediaApi.addDocument,
    users(409),
    (w) => ({ query: { key: w.attachmentId }, file: w.photo }),
    'owner',
  ),
  entry(archiveApi.size, users()),
  entry(archiveApi.link, users()),
  entry(archiveApi.download, every(403), () => ({ query: { videos: 'all', token: 'guess' } })),
  entry(mediaApi.storage, users()),
  entry(followApi.closeUp, users(404), (w) => ({ params: { id: w.rideId }, query: {} }), 'owner'),
  entry(
    followApi.choose,
    riders(404),
    (w) => ({ params: { id: w.rideId }, body: { t: 0, x: 0.5, y: 0.5 } }),
    'owner',
  ),
  entry(mediaApi.link, users(404), (w) => ({ params: { key: w.videoKey }, query: {} }), 'owner'),
  entry(mediaApi.file, every(403), (w) => ({
    params: { key: w.videoKey },
    query: { token: 'guess' },
  })),
  entry(
    uploads.open,
    riders(404),
    (w) => ({ params: { id: w.unfilmedRideId }, body: { sizeBytes: 1 } }),
    'owner',
  ),
  entry(
    clipsApi.cut,
    riders(404),
    (w) => ({ params: { id: w.rideId }, body: { id: randomUUID(), startSec: 0, endSec: 2 } }),
    'owner',
  ),
  entry(uploads.status, users(404), ofUpload, 'owner'),
  entry(
    uploads.putChunk,
    users(404),
    (w) => ({ params: { id: w.uploadId, n: 0 }, file: w.clip }),
    'owner',
  ),
  entry(uploads.complete, users(404), ofUpload, 'owner'),
  entry(uploads.cancel, users(404), (w) => ({ params: { id: w.abandonedUploadId } }), 'owner'),

  entry(critiques.list, users()),
  entry(critiques.queue, providersOnly()),
  entry(
    critiques.request,
    riders(404),
    (w) => ({ body: { providerId: w.coach.id, rideId: w.spareRideId } }),
    'owner',
  ),
  entry(critiques.get, users(404), delivered, 'owner'),
  entry(critiques.narration, users(404), delivered, 'owner'),
  entry(
    critiques.decline,
    providersOnly(404),
    (w) => ({ params: { id: w.critiques.unwanted }, body: { reason: REASON } }),
    'coach',
  ),
  entry(
    critiques.accept,
    providersOnly(404),
    (w) => ({ params: { id: w.critiques.requested } }),
    'coach',
  ),
  entry(
    critiques.withdraw,
    riders(404),
    (w) => ({ params: { id: w.critiques.regretted } }),
    'owner',
  ),
  entry(
    critiques.handBack,
    providersOnly(404),
    (w) => ({ params: { id: w.critiques.tooMuch }, body: { reason: REASON } }),
    'coach',
  ),
  entry(critiques.open, providersOnly(404), inReview, 'coach'),
  entry(critiques.holdCloseUp, providersOnly(404), inReview),
  entry(critiques.voice, providersOnly(404), inReview, 'coach'),
  entry(critiques.deleteVoice, providersOnly(404), ofSegment, 'coach'),
  entry(
    critiques.putVoice,
    providersOnly(404),
    (w) => ({ ...ofSegment(w), query: {}, file: w.voice }),
    'coach',
  ),
  entry(
    critiques.deliver,
    providersOnly(404),
    (w) => ({ ...inReview(w), body: w.delivery }),
    'coach',
  ),

  entry(lessons.availability, providersOnly()),
  entry(lessons.setAvailability, providersOnly(), () => ({ body: { timezone: 'UTC', slots: [] } })),
  entry(lessons.timeZones, providersOnly(), () => ({ query: {} })),
  entry(lessons.slots, users(), ofCoach),
  entry(lessons.nextSlots, users(), (w) => ({ query: { providerIds: w.coach.id } })),
  entry(lessons.lastPlan, riders()),
  entry(lessons.list, users()),
  entry(
    lessons.book,
    riders(404),
    (w) => ({
      body: {
        providerId: w.coach.id,
        startAt: w.freeAt(5),
        durationMin: 30 as const,
        horseId: w.horseId,
      },
    }),
    'owner',
  ),
  entry(demoCameraApi.clip, every(404), () => ({})),
  entry(demoLessonsApi.start, users(404), () => ({ body: { withUserId: randomUUID() } })),
  ...[lessons.get, lessons.calendarLink, lessons.attendance, lessons.brief, lessons.notes].map(
    (route) => entry(route, users(404), ofLesson, 'owner'),
  ),
  entry(
    lessons.reportAttendance,
    users(404),
    (w) => ({ ...ofLesson(w), body: { seat: 'camera' as const, voice: [] } }),
    'owner',
  ),
  entry(
    lessons.changePlan,
    riders(404),
    (w) => ({ ...ofLesson(w), body: { goal: 'Stops' } }),
    'owner',
  ),
  entry(
    lessons.reschedule,
    riders(404),
    (w) => ({ params: { id: w.laterLessonId }, body: { startAt: w.freeAt(6) } }),
    'owner',
  ),
  entry(
    lessons.cancel,
    users(404),
    (w) => ({ params: { id: w.laterLessonId }, body: {} }),
    'owner',
  ),
  entry(
    lessons.saveNote,
    providersOnly(404),
    (w) => ({ ...ofNote(w), body: { atSec: 0, kind: 'note' as const, text: '' } }),
    'coach',
  ),
  entry(lessons.deleteNote, providersOnly(404), ofNote, 'coach'),
  entry(replays.get, users(404), ofLesson, 'owner'),
  entry(replays.agree, users(404), ofLesson, 'owner'),
  entry(replays.stop, users(404), (w) => ({ ...ofLesson(w), body: {} }), 'coach'),
  entry(replays.putPiece, providersOnly(404), (w) => ({
    params: { id: w.lesson.id, pieceId: w.partId },
    query: { from: 0, to: 3200 },
    file: 'piece',
  })),
  entry(replays.remove, riders(404), ofLesson),
  entry(replays.outlook, riders(), ofCoach),
  entry(replays.settings, providersOnly()),
  entry(replays.setSettings, providersOnly(), () => ({
    body: { allowed: false, canRecord: false },
  })),
  entry(
    lessons.wrapUp,
    providersOnly(404),
    (w) => ({ params: { id: w.pastLessonId }, body: { summary: REASON, homework: [] } }),
    'coach',
  ),

  entry(lessons.waive, providersOnly(404), (w) => ({ params: { id: w.standing.lateId } }), 'coach'),

  ...[series.list, series.keptWeeks, proposals.list].map((route) =>
    entry(route, users(), (w) => ({ query: { withUserId: w.owner.id } })),
  ),
  entry(series.preview, riders(), (w) => ({
    query: { providerId: w.coach.id, startAt: w.freeAt(9) },
  })),
  entry(
    series.start,
    riders(404),
    (w) => ({
      body: {
        providerId: w.coach.id,
        startAt: w.freeAt(9),
        durationMin: 30 as const,
        horseId: w.horseId,
      },
    }),
    'owner',
  ),
  entry(series.get, users(404), ofSeries, 'coach'),
  entry(series.plan, riders(404), ofSeries, 'owner'),
  entry(
    series.changePlan,
    riders(404),
    (w) => ({ ...ofSeries(w), body: { goal: 'Stops' } }),
    'owner',
  ),
  entry(
    series.acceptPrice,
    riders(404),
    (w) => ({ ...ofSeries(w), body: { priceCredits: 40 } }),
    'owner',
  ),
  entry(series.week, users(404), ofWeek, 'coach'),
  entry(
    series.moveWeek,
    riders(404),
    (w) => ({ ...ofWeek(w), body: { startAt: w.freeAt(11) } }),
    'owner',
  ),
  entry(series.skipWeek, users(404), (w) => ({ ...ofWeek(w), body: {} }), 'coach'),
  entry(series.end, users(404), (w) => ({ ...ofSeries(w), body: {} }), 'owner'),
  entry(
    proposals.propose,
    providersOnly(404, 403),
    (w) => ({ body: { riderId: w.owner.id, startAt: w.freeAt(12), durationMin: 30 as const } }),
    'coach',
  ),
  entry(proposals.get, users(404), ofProposal(0), 'owner'),
  entry(proposals.accept, riders(404), (w) => ({ ...ofProposal(0)(w), body: {} }), 'owner'),
  entry(proposals.decline, riders(404), ofProposal(1), 'owner'),
  entry(proposals.withdraw, providersOnly(404), ofProposal(2), 'coach'),

  entry(lessons.calendarFile, every(403), (w) => ({ ...ofLesson(w), query: { token: 'guess' } })),

  entry(rooms.ice, users(404), (w) => ({ params: { roomName: w.lesson.roomName } }), 'owner'),
  entry(
    rooms.seats,
    users(404),
    (w) => ({ params: { roomName: w.lesson.roomName }, query: {} }),
    'owner',
  ),
  entry(rooms.testRelay, users()),
  entry(rooms.testSpeed, users(), () => ({ body: { filler: '' } })),

  // The suspended provider once had the owner as a student, and keeps only their own words.
  entry(students.list, providersOnly()),
  entry(students.coaches, riders()),
  entry(students.get, [401, 403, 404, 404, 200], ofStudent, 'coach'),
  entry(students.homework, [401, 403, 404, 404, 403], ofStudent, 'coach'),
  entry(students.notes, [401, 403, 404, 404, 200], ofStudent, 'coach'),
  entry(
    students.addNote,
    [401, 403, 404, 404, 200],
    (w) => ({ ...ofPrivateNote(w), body: { text: REASON, writtenAt: w.freeAt(0) } }),
    'coach',
  ),
  entry(students.deleteNote, [401, 403, 404, 404, 200], ofPrivateNote, 'coach'),
  entry(students.lastWrapUp, users(404), ofLesson, 'coach'),
  entry(shares.list, riders()),
  entry(shares.share, riders(404), ofShare, 'owner'),
  entry(shares.journal, [401, 404, 404, 404, 200], ofStudent, 'coach'),
  entry(shares.rides, [401, 404, 404, 404, 200], ofStudent, 'coach'),
  entry(shares.ride, users(404), (w) => ({ params: { userId: w.owner.id, rideId: w.rideId } })),
  entry(shares.takeBack, riders(), ofShare, 'owner'),
  entry(calendarFeedApi.get, users()),
  entry(calendarFeedApi.turnOn, users()),
  entry(calendarFeedApi.revoke, users()),
  entry(calendarFeedApi.file, every(404), () => ({ query: { token: 'guess' } })),
  entry(threads.list, users()),
  entry(threads.unread, users()),
  ...[threads.get, threads.messages].map((route) => entry(route, withOwner, ofOwner, 'coach')),
  entry(
    threads.send,
    [401, 404, 404, 404, 403],
    (w) => ({ ...ofOwner(w), body: { id: randomUUID(), text: REASON } }),
    'coach',
  ),
  entry(threads.markRead, users(), (w) => ({ ...ofOwner(w), body: { position: 1 } })),
  entry(
    threads.ride,
    providersOnly(404),
    (w) => ({ params: { userId: w.owner.id, rideId: w.rideId } }),
    'coach',
  ),
  entry(
    threads.takeBackRide,
    riders(404),
    (w) => ({ params: { userId: w.coach.id, rideId: w.rideId } }),
    'owner',
  ),

  entry(reviews.ofProvider, users(), ofCoach),
  entry(reviews.ofItem, users(), (w) => ({ query: { itemId: w.pastLessonId } })),
  entry(
    reviews.post,
    riders(404),
    (w) => ({ body: { itemId: w.critiques.delivered, stars: 1 } }),
    'owner',
  ),
  entry(
    reviews.edit,
    riders(404),
    (w) => ({ params: { id: w.reviewId }, body: { stars: 1 } }),
    'owner',
  ),

  entry(
    safety.report,
    users(404),
    (w) => ({
      body: { kind: 'critique' as const, targetId: w.critiques.delivered, reason: REASON },
    }),
    'owner',
  ),
  entry(wallet.charge, users(), (w) => ({ params: { id: w.pastLessonId } })),
  entry(safety.myReport, users(), (w) => ({ params: { id: w.pastLessonId } })),
  entry(safety.block, users(), ofCoach),
  entry(safety.unblock, users(), ofCoach),
  entry(safety.blocked, users()),

  // The caller's role is checked before anything that they send is read.
  ...Object.values(operatorApi).map((route): Entry => ({
    route,
    answers: users(403),
    input: (w) => ({ params: { id: w.owner.id, week: '2027-01-04' } }) as Extras,
  })),
];
