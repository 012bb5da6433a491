import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function createId() {
  return randomUUID();
}

export function hashText(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
