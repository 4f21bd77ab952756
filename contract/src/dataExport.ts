import { z } from 'zod';
import { confirmationSchema } from './auth';
import { emptySchema } from './common';
import { fileContentSchema } from './download';
import { defineRoute } from './route';

export const dataExportRoutes = {
  requestExport: defineRoute({
    method: 'POST',
    path: '/profile/export',
    summary:
      "Let this session download the holder's data once, within five minutes",
    access: 'holder',
    body: z.object({ confirmation: confirmationSchema }),
    response: emptySchema,
  }),
  downloadExport: defineRoute({
    method: 'GET',
    path: '/profile/export',
    summary: "Download the holder's data as a ZIP of JSON files and photos",
    access: 'holder',
    mediaType: 'application/zip',
    response: fileContentSchema,
  }),
};
