import { createOptionalTextSchema } from '../utils/validation';

export const commentBodySchema = createOptionalTextSchema({ maxLength: 1000 });
