import { z } from 'zod';

import { INVITE_CODE_PATTERN, normalizeInviteCode } from '../utils/invites';

export const inviteCodeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .min(1, 'Enter the code from your invite.')
    .length(8, 'An invite code has 8 letters and numbers.')
    .regex(INVITE_CODE_PATTERN, 'One of these characters is never in a code. Please check them.'),
});
