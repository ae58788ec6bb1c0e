import { createAsyncThunk } from '@reduxjs/toolkit';

import type { Services } from '../services/Services';

export const createThunk = createAsyncThunk.withTypes<{ extra: Services }>();
