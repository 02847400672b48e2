import { FakeModel } from '../../dev/fake-model/fake-model.js';

export function buildItem(overrides = {}) {
  return {
    difficulty: 'easy',
    format: 'direct',
    stem: 'What is 15% of 80?',
    options: ['8', '12', '15', '20'],
    correctIndex: 1,
    solution: '1. 10% of 80 is 8, and 5% is 4.\n2. Together they make 12.',
    commonMistakes: ['Finding only 10% gives 8.'],
    ...overrides,
  };
}

/** A repeatable stand-in for `Math.random`. */
export function createRandom(seed = 20_270_110) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/**
 * A fake model that records its requests. `script` queues outputs for the next
 * calls of one purpose: an object, raw text, an error, or a function of the request.
 */
export class ScriptedModel extends FakeModel {
  requests = [];
  scripts = {};

  reset() {
    this.requests = [];
    this.scripts = {};
    this.fault = 'none';
    this.latencyMs = 0;
    this.writeQuestion = new FakeModel().writeQuestion;
  }

  script(purpose, ...outputs) {
    this.scripts[purpose] = outputs;
    return this;
  }

  listInputs(purpose) {
    return this.requests
      .filter(request => request.purpose === purpose)
      .map(request => request.input);
  }

  async complete(request, signal?) {
    this.requests.push(request);
    const entry = this.scripts[request.purpose]?.shift();
    const output = typeof entry === 'function' ? await entry(request) : entry;
    if (output === undefined) {
      return super.complete(request, signal);
    }
    if (output instanceof Error) {
      throw output;
    }
    const text = typeof output === 'string' ? output : JSON.stringify(output);
    return { text, usage: null };
  }
}
