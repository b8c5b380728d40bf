import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS, RECENT_DAYS, type Account, type Instant, type Language, type Problem } from '@takhti/domain';
import { accountLearnt, signedOut, synced } from './actions';

export interface SessionState {
  token: string | null;
  user: Account['user'] | null;
  member: Account['member'];
}

const NOBODY: SessionState = { token: null, user: null, member: null };

export const session = createSlice({
  name: 'session',
  initialState: NOBODY,
  reducers: {},
  extraReducers: (on) =>
    on
      .addCase(accountLearnt, (_, { payload: { token, user, member } }) => ({ token, user, member }))
      .addCase(signedOut, () => NOBODY),
});

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language;
}

export const preferences = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', language: 'en' } as Preferences,
  reducers: {
    chosen: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
});

export const device = createSlice({
  name: 'device',
  initialState: {
    /** Leaves a key in ordinary storage, which an uninstall clears even where the keychain stays. */
    used: false,
    /** The server's clock less this device's. */
    clockOffset: 0,
    /** The server's time at the last sync. */
    syncedAt: 0,
  },
  reducers: {
    clockCompared(state, { payload }: PayloadAction<{ serverTime: Instant; deviceTime: Instant }>) {
      state.clockOffset = payload.serverTime - payload.deviceTime;
      state.syncedAt = payload.serverTime;
    },
  },
  extraReducers: (on) => on.addCase(accountLearnt, (state) => ({ ...state, used: true })),
});

/** A draft's key starts with its member's id. */
export const drafts = createSlice({
  name: 'drafts',
  initialState: { byKey: {} as Record<string, { value: unknown; at: Instant }> },
  reducers: {
    written(
      { byKey },
      { payload: { key, ...draft } }: PayloadAction<{ key: string; value: unknown; at: Instant }>,
    ) {
      for (const [other, { at }] of Object.entries(byKey)) {
        if (draft.at - at > RECENT_DAYS * DAY_MS) delete byKey[other];
      }
      byKey[key] = draft;
    },
    cleared({ byKey }, { payload: key }: PayloadAction<string>) {
      delete byKey[key];
    },
    abandoned({ byKey }, { payload: memberId }: PayloadAction<string>) {
      for (const key of Object.keys(byKey)) if (key.startsWith(memberId)) delete byKey[key];
    },
  },
});

export interface StatusState {
  /** The corrected time, as of the last minute, save or sync. */
  now: Instant;
  syncing: boolean;
  /** Why the last sync failed. */
  problem: Problem | null;
  /** How many syncs have failed in a row. */
  failures: number;
  signedOutByServer: boolean;
}

export const status = createSlice({
  name: 'status',
  initialState: {
    now: 0,
    syncing: false,
    problem: null,
    failures: 0,
    signedOutByServer: false,
  } as StatusState,
  reducers: {
    ticked: (state, { payload: now }: PayloadAction<Instant>) => ({ ...state, now }),
    syncBegan: (state) => ({ ...state, syncing: true }),
    syncEnded: (state, { payload: problem }: PayloadAction<Problem | null>) => ({
      ...state,
      syncing: false,
      problem,
      failures: problem ? state.failures + 1 : 0,
    }),
  },
  extraReducers: (on) =>
    on
      .addCase(synced, (state, { payload }) => ({ ...state, now: payload.serverTime }))
      .addCase(signedOut, (state, { payload }) => ({ ...state, signedOutByServer: payload.byServer }))
      .addCase(accountLearnt, (state) => ({ ...state, problem: null, failures: 0 })),
});
