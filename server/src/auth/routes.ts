import { createRoute, z } from '@hono/zod-openapi';
import { getClientAddress } from '../http/client-address.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  errorResponses,
} from '../http/router.js';
import { uuidSchema } from '../http/schemas.js';
import { rules } from '../rules.js';
import { RESEND_INTERVAL_SEC, sendSignInCode } from './codes.js';
import { authenticated } from './middleware.js';
import { signInWithCode, signInWithGoogle } from './service.js';
import { revokeToken } from './tokens.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_ID_TOKEN_LENGTH = 8192;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const codeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(
    new RegExp(`^\\d{${rules.signIn.codeLength}}$`),
    `must be ${rules.signIn.codeLength} digits from 0 to 9`,
  );

const privacyNoticeVersionSchema = z
  .int()
  .min(1)
  .max(rules.privacyNoticeVersion);

const signInCodeRequestSchema = z
  .object({ email: emailSchema })
  .openapi('SignInCodeRequest');

const signInCodeVerificationSchema = z
  .object({
    email: emailSchema,
    code: codeSchema,
    privacyNoticeVersion: privacyNoticeVersionSchema,
  })
  .openapi('SignInCodeVerification');

const googleSignInRequestSchema = z
  .object({
    idToken: z.string().max(MAX_ID_TOKEN_LENGTH),
    privacyNoticeVersion: privacyNoticeVersionSchema,
  })
  .openapi('GoogleSignInRequest');

const accountSchema = z
  .object({ id: uuidSchema, email: z.string() })
  .openapi('Account');

const signInSchema = z
  .object({ token: z.string(), account: accountSchema })
  .openapi('SignIn');

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    request: { body: describeJsonBody(signInCodeRequestSchema) },
    responses: {
      200: describeJsonResponse(
        z.object({ resendAfterSec: z.int() }),
        'The code was sent',
      ),
      ...errorResponses,
    },
  }),
  async context => {
    const { dependencies } = context.var;
    const ipAddress = getClientAddress(context, dependencies.trustedProxyCount);
    await sendSignInCode(
      dependencies,
      context.req.valid('json').email,
      ipAddress,
    );
    return context.json({ resendAfterSec: RESEND_INTERVAL_SEC }, 200);
  },
);

authRoutes.openapi(
  createRoute({
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    request: { body: describeJsonBody(signInCodeVerificationSchema) },
    responses: {
      200: describeJsonResponse(signInSchema, 'The account and a new token'),
      ...errorResponses,
    },
  }),
  async context =>
    context.json(
      await signInWithCode(context.var.dependencies, context.req.valid('json')),
      200,
    ),
);

authRoutes.openapi(
  createRoute({
    operationId: 'signInWithGoogle',
    method: 'post',
    path: '/auth/google',
    request: { body: describeJsonBody(googleSignInRequestSchema) },
    responses: {
      200: describeJsonResponse(signInSchema, 'The account and a new token'),
      ...errorResponses,
    },
  }),
  async context =>
    context.json(
      await signInWithGoogle(
        context.var.dependencies,
        context.req.valid('json'),
      ),
      200,
    ),
);

authRoutes.openapi(
  createRoute({
    ...authenticated,
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    responses: {
      204: { description: 'The token is revoked' },
      ...errorResponses,
    },
  }),
  async context => {
    await revokeToken(context.var.dependencies.pool, context.var.token);
    return context.body(null, 204);
  },
);
