import { z } from 'zod';

import { requiredText } from '../utils/validation';

export const albumSchema = z.object({
  title: requiredText({ max: 60, emptyMessage: 'Give the album a name.' }),
});
