import {createHash, randomBytes, randomInt} from 'node:crypto';

import {argon2id, hash, verify} from 'argon2';

/** OWASP's setting for argon2id, which a small machine can afford. */
const COST = {
  type: argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
} as const;

export const newSalt = (): string => randomBytes(16).toString('hex');

export const newToken = (): string => randomBytes(32).toString('base64url');

export const newCode = (): string => String(randomInt(1e8)).padStart(8, '0');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

// Keyboards compose accented letters in different ways, hence the normalising.
export const hashPassword = (
  password: string,
  salt: string = newSalt(),
): Promise<string> =>
  hash(password.normalize('NFKC'), {...COST, salt: Buffer.from(salt, 'hex')});

/** Takes as long with no hash as with one, so that timing does not reveal an account. */
export async function matchesPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password.normalize('NFKC'));
  }
  await hashPassword(password);
  return false;
}
