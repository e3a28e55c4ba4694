import { randomUUID } from 'expo-crypto';

export const crypto = {
  createUuid: () => randomUUID(),
};
