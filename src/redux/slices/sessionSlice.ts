import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionActivity } from '../../services/session/sessionController';

const initialState: SessionActivity = { snapshot: null, joinAttempt: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setActivity: (_, action: PayloadAction<SessionActivity>) => action.payload,
  },
});

export const sessionActions = sessionSlice.actions;
