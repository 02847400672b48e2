import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { FakeModel } from '../../dev/fake-model/fake-model.js';

const API_KEY = 'model-api-key';

/** A chat completions endpoint on loopback. Between `hang` and `resume` it answers nothing. */
export async function startModelServer() {
  const model = new FakeModel();
  const heldReplies = new Set();
  let isHanging = false;

  const server = createServer(async (request, response) => {
    if (
      request.url !== '/v1/chat/completions' ||
      request.headers.authorization !== `Bearer ${API_KEY}`
    ) {
      response.writeHead(401).end();
      return;
    }
    const body = await json(request);
    const sendReply = () => {
      const output = model.createOutput(
        body.response_format.json_schema.name,
        JSON.parse(body.messages.at(-1).content),
      );
      response.end(
        JSON.stringify({
          choices: [
            {
              finish_reason: 'stop',
              message: { content: JSON.stringify(output) },
            },
          ],
        }),
      );
    };
    if (isHanging) {
      heldReplies.add(sendReply);
      response.on('close', () => heldReplies.delete(sendReply));
    } else {
      sendReply();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      LLM_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      LLM_MODEL: 'stub',
      LLM_API_KEY: API_KEY,
    },
    countHeldRequests: () => heldReplies.size,
    hang() {
      isHanging = true;
    },
    resume() {
      isHanging = false;
      heldReplies.forEach(sendReply => sendReply());
      heldReplies.clear();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
