import { optionalText } from '../utils/validation';

export const commentBodySchema = optionalText({ max: 1000 });
