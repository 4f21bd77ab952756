import type { Feature } from '../Feature';
import { registerStaffAuthRoutes, registerStaffMemberRoutes } from './routes';
import { serveConsole } from './serveConsole';

export const staffFeature: Feature = {
  registerRoutes(api, context) {
    registerStaffAuthRoutes(api, context);
    registerStaffMemberRoutes(api, context);
    serveConsole(api, context.settings.CONSOLE_DIRECTORY);
  },
};
