import { z } from 'zod';

import { createRequiredTextSchema } from '../utils/validation';

export const albumSchema = z.object({
  title: createRequiredTextSchema({ maxLength: 60, emptyMessage: 'Give the album a name.' }),
});
