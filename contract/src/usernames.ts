import { z } from 'zod';
import { idSchema } from './common';
import { defineRoute } from './route';
import { normalizeSearchText } from './text';

/** How long a released username stays reserved for its last owner. */
export const USERNAME_RESERVATION_DAYS = 90;

/** Accepts a leading `@`, any case and accents, and gives the canonical form. */
const usernameSchema = z
  .string()
  .max(64)
  .overwrite(text => normalizeSearchText(text).replace(/^@ ?/, ''))
  .regex(
    /^[a-z][a-z0-9_]{2,19}$/,
    'Expected 3 to 20 letters, digits or underscores, starting with a letter',
  );

export const usernameBodySchema = z.object({ username: usernameSchema });

export const recipientSchema = z.object({
  /** Identifies this holder's ownership of the username. */
  id: idSchema,
  username: z.string(),
  /** First name and initials, such as `Lucía E.` */
  shortName: z.string(),
  /** Whether the holder's identity is approved. If not, the name is only their claim. */
  isVerified: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

const ownUsernameSchema = z.object({ username: z.string().nullable() });

export const usernameRoutes = {
  getUsername: defineRoute({
    method: 'GET',
    path: '/username',
    summary: "Read the holder's @name",
    access: 'holder',
    response: ownUsernameSchema,
  }),
  setUsername: defineRoute({
    method: 'PUT',
    path: '/username',
    summary: "Choose or change the holder's @name",
    access: 'holder',
    body: usernameBodySchema,
    response: ownUsernameSchema,
  }),
  releaseUsername: defineRoute({
    method: 'DELETE',
    path: '/username',
    summary: "Give up the holder's @name",
    access: 'holder',
    response: ownUsernameSchema,
  }),
  lookUpRecipient: defineRoute({
    method: 'POST',
    path: '/recipients/lookup',
    summary: 'Find the holder who has an @name',
    access: 'holder',
    body: usernameBodySchema,
    response: recipientSchema,
  }),
};
