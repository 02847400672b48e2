import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import type { Clock } from '../src/clock.js';

const CLIENT_ID = 'padak-dev.apps.googleusercontent.com';
const TOKEN_LIFETIME_SEC = 3600;

export interface FakeGoogle {
  clientId: string;
  keySet: JWTVerifyGetKey;
  /** Signs an ID token that is valid unless `claims` overrides a default. */
  signIdToken(email: string, claims?: JWTPayload): Promise<string>;
}

/** Stands in for Google's token issuer, with a key pair generated in memory. */
export async function createFakeGoogle(clock: Clock): Promise<FakeGoogle> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    clientId: CLIENT_ID,
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    signIdToken(email, claims) {
      const issuedAt = Math.floor(clock.now().getTime() / 1000);
      return new SignJWT({
        iss: 'https://accounts.google.com',
        aud: CLIENT_ID,
        sub: Buffer.from(email).toString('hex'),
        iat: issuedAt,
        exp: issuedAt + TOKEN_LIFETIME_SEC,
        email,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
