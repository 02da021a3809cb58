import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Phones have no global `crypto`, which uuid would otherwise use.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
