import { createRoute, z } from '@hono/zod-openapi';
import { createRouter, describeJsonBody } from '../src/http/router.js';
import type { DemoAccount } from './demo/account.js';
import type { FakeGoogle } from './fake-google.js';
import type { FakeMailer } from './fake-mailer.js';
import { MODEL_FAULTS, type FakeModel } from './fake-model/fake-model.js';

interface DevTools {
  mailer: FakeMailer;
  google: FakeGoogle;
  fakeModel: FakeModel;
  demoAccount: DemoAccount;
}

/** The routes behind the preview's panel and the browser tests. They can sign anyone in. */
export function createDevRoutes({
  mailer,
  google,
  fakeModel,
  demoAccount,
}: DevTools) {
  const routes = createRouter();

  routes.get('/dev/state', context =>
    context.json({
      lastCode: mailer.findLastCode(context.req.query('email')) ?? null,
      modelFault: fakeModel.fault,
    }),
  );

  routes.openapi(
    createRoute({
      method: 'put',
      path: '/dev/model-fault',
      request: {
        body: describeJsonBody(z.object({ modelFault: z.enum(MODEL_FAULTS) })),
      },
      responses: {
        204: { description: 'The fault applies to later model calls' },
      },
    }),
    context => {
      fakeModel.fault = context.req.valid('json').modelFault;
      return context.body(null, 204);
    },
  );

  routes.post('/dev/demo-sign-in', async context =>
    context.json(await demoAccount.signIn()),
  );

  routes.openapi(
    createRoute({
      method: 'post',
      path: '/dev/google-token',
      request: { body: describeJsonBody(z.object({ email: z.email() })) },
      responses: {
        200: { description: 'An ID token signed with the local key' },
      },
    }),
    async context =>
      context.json({
        idToken: await google.signIdToken(context.req.valid('json').email),
      }),
  );

  return routes;
}
