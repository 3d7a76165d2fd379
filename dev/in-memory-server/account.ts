import type {
  AttendanceRecord,
  AttendanceState,
  ClockEvent,
  DeviceSession,
  Home,
  Profile,
  Site,
} from '../../src/api/generated/lanyard.schemas';
import { createRefusal, type Handlers } from './server';

export const SITE: Site = { id: 'site-1', name: 'Main site', lat: 10, lng: 76, radiusM: 300 };

export const COLLEAGUE = { id: 'user-2', displayName: 'Asha Patel' };

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    orgId: 'organization-1',
    username: 'sam.reed',
    displayName: 'Sam Reed',
    roles: ['worker'],
    customRoles: [],
    permissions: [
      'attendance.clock',
      'regularizations.request',
      'leave.request',
      'tasks.create',
      'incidents.report',
      'observations.report',
      'jhas.write',
      'permits.request',
      'scaffolds.read',
      'assistant.use',
    ],
    siteIds: [SITE.id],
    sites: [SITE],
    type: 'employee',
    contractorCompany: null,
    trade: null,
    language: 'en',
    mustChangePassword: false,
    organization: {
      id: 'organization-1',
      name: 'Test Works',
      timezone: 'Asia/Kolkata',
      disabledModules: [],
      shiftTimes: {
        A: { start: '06:00', end: '14:00' },
        B: { start: '14:00', end: '22:00' },
        C: { start: '22:00', end: '06:00' },
      },
      openRecordHours: 18,
      scaffoldValidityDays: 7,
      gasLimits: {
        oxygenMinPercent: 19.5,
        oxygenMaxPercent: 23.5,
        flammablesMaxPercentLel: 10,
        hotWorkFlammablesMaxPercentLel: 1,
        hydrogenSulphideMaxPpm: 10,
        carbonMonoxideMaxPpm: 25,
      },
      version: 1,
    },
    ...fields,
  };
}

export function createHome(user: Profile, fields: Partial<Home> = {}): Home {
  return {
    user,
    notifications: { unreadCount: 0, items: [] },
    attendance: { openRecord: null, lastRecord: null, missedClockOutDate: null, shift: null },
    approvals: null,
    headcount: null,
    inspections: null,
    jhas: null,
    tasks: null,
    permits: null,
    muster: null,
    setup: null,
    ...fields,
  };
}

function createAttendanceRecord(
  user: Profile,
  event: ClockEvent,
  clockIn: string,
): AttendanceRecord {
  return {
    id: `record-${clockIn}`,
    userId: user.id,
    siteId: SITE.id,
    site: SITE,
    date: clockIn.slice(0, 10),
    shift: 'A',
    status: 'present',
    clockIn,
    clockOut: null,
    missedClockOut: false,
    inLat: event.lat,
    inLng: event.lng,
    offsiteReason: event.offsiteReason ?? null,
    inEvidence: null,
    outEvidence: null,
  };
}

/** The routes that every signed-in screen depends on. `password` is the only one that signs in. */
export function createAccountHandlers(user: Profile, password: string): Handlers {
  const now = new Date().toISOString();
  const attendance: AttendanceState = {
    openRecord: null,
    lastRecord: null,
    missedClockOutDate: null,
    shift: null,
  };
  let sessions: DeviceSession[] = [
    { id: 'session-1', deviceName: 'Phone', createdAt: now, lastUsedAt: now, isCurrent: true },
    { id: 'session-2', deviceName: 'Tablet', createdAt: now, lastUsedAt: now, isCurrent: false },
  ];

  return {
    getHealth: () => ({ status: 'ok' }),
    signIn(credentials) {
      if (credentials.password !== password) throw createRefusal(401, 'WRONG_CREDENTIALS');
      return { token: `token-of-${user.id}`, user };
    },
    signOut: () => ({}),
    updateProfile: (changes) => ({ ...user, ...changes }),
    listSessions: () => ({ items: sessions, nextCursor: null }),
    endSession(id) {
      sessions = sessions.filter((session) => session.id !== id);
      return {};
    },
    getHome: () => createHome(user, { attendance }),
    getDirectory: () => ({
      users: [{ ...COLLEAGUE, trade: 'Fitter', contractorCompany: null, siteIds: [SITE.id] }],
      nextCursor: null,
    }),
    registerPushToken: () => ({ isRelayConfigured: false }),
    listNotifications: () => ({ unreadCount: 0, items: [], nextCursor: null }),
    listNewNotifications: () => ({ unreadCount: 0, items: [] }),
    uploadPhoto: () => ({ id: 'upload-1' }),
    uploadAnonymousPhoto: () => ({ id: 'upload-1' }),
    recordClockEvent(event) {
      const time = event.capturedAt ?? now;
      const record = attendance.openRecord
        ? { ...attendance.openRecord, clockOut: time }
        : createAttendanceRecord(user, event, time);
      attendance.openRecord = record.clockOut ? null : record;
      attendance.lastRecord = record.clockOut ? record : null;
      return record;
    },
  };
}
