/** Stands in for expo-crypto, which needs a native module. */
export { randomUUID } from 'node:crypto';
