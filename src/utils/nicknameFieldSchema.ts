import { nicknameSchema } from '@orilla/contract/common';
import { z } from 'zod';

/** An empty field means no nickname. */
export const nicknameFieldSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(nicknameSchema.nullable());
