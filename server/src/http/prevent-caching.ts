import { createMiddleware } from 'hono/factory';

/** A phone's HTTP cache would otherwise keep an account's responses after sign-out. */
export const preventCaching = createMiddleware(async (context, next) => {
  context.header('Cache-Control', 'no-store');
  await next();
});
