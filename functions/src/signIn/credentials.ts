import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { CODE_FORMATS, type CodeFormat } from '@waystamp/domain/signIn';

/** Separates the uses of the key, so that a hash made for one is invalid for the others. */
type HashPurpose = 'code' | 'device' | 'source' | 'email';

export function computeKeyedHash(key: string, purpose: HashPurpose, ...parts: string[]): string {
  return createHmac('sha256', key)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('hex');
}

function isEqualInConstantTime(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}

export function generateCode(format: CodeFormat): string {
  const { length, alphabet } = CODE_FORMATS[format];
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function hashCode(key: string, challengeId: string, code: string): string {
  return computeKeyedHash(key, 'code', challengeId, code);
}

export function isCodeCorrect(
  key: string,
  challenge: { id: string; code_hash: string },
  code: string,
): boolean {
  return isEqualInConstantTime(hashCode(key, challenge.id, code), challenge.code_hash);
}

/** A device token proves an earlier sign-in to one account. It grants only a mail allowance. */
export function createDeviceToken(
  key: string,
  userId: string,
  nonce: string = randomUUID(),
): string {
  return `${nonce}.${computeKeyedHash(key, 'device', userId, nonce)}`;
}

export function isDeviceTokenValid(key: string, userId: string, deviceToken: string): boolean {
  const [nonce = ''] = deviceToken.split('.');
  return isEqualInConstantTime(deviceToken, createDeviceToken(key, userId, nonce));
}
