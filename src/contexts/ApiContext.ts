import type { ApiClient } from '../services/ApiClient';
import { createRequiredContext } from './createRequiredContext';

export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');
