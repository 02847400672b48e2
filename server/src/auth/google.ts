import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CLOCK_TOLERANCE_SEC = 60;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.email().toLowerCase(),
  email_verified: z.boolean().optional(),
  hd: z.string().optional(),
});

interface GoogleIdentity {
  subject: string;
  email: string;
  /** Whether Google hosts the mailbox, so that the token proves ownership of `email`. */
  isAuthoritative: boolean;
}

/** Keeps a failure to download Google's keys apart from a token that none of them signed. */
function withAvailabilityError(keySet: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ApiError(
        'service_unavailable',
        "Google's signing keys are unavailable",
        { cause: error },
      );
    }
  };
}

export async function verifyGoogleIdToken(
  { googleKeySet, googleClientIds, clock }: AppDependencies,
  idToken: string,
): Promise<GoogleIdentity> {
  try {
    const { payload } = await jwtVerify(
      idToken,
      withAvailabilityError(googleKeySet),
      {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: googleClientIds,
        requiredClaims: ['exp'],
        currentDate: clock.now(),
        clockTolerance: CLOCK_TOLERANCE_SEC,
      },
    );
    const { sub, email, email_verified, hd } = claimsSchema.parse(payload);
    return {
      subject: sub,
      email,
      isAuthoritative:
        email.endsWith('@gmail.com') || Boolean(email_verified && hd),
    };
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    const reason =
      error instanceof errors.JOSEError
        ? error.message
        : 'sub or email claim is invalid';
    throw new ApiError('invalid_google_token', `idToken: ${reason}`, {
      field: 'idToken',
    });
  }
}
