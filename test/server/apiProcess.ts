import { systemClock } from '../../server/src/clock';
import { createContext } from '../../server/src/createContext';
import { buildApi } from '../../server/src/http/buildApi';
import { createLogger } from '../../server/src/logger';
import { createOutbox } from './createOutbox';

process.once('disconnect', () => process.exit());

const api = await buildApi(
  createContext({
    settings: JSON.parse(process.env.API_SETTINGS!),
    createRails: () => ({ mail: createOutbox() }),
    clock: systemClock,
    logger: createLogger('error'),
  }),
);
process.send!(await api.listen({ host: '127.0.0.1', port: 0 }));
