import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and the noble libraries look for this function there.
Object.assign(globalThis, { crypto: { getRandomValues } });
