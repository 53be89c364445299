import Fastify from 'fastify';

export const completion = (message: object) => ({
  id: 'chatcmpl-1',
  object: 'chat.completion',
  created: 1,
  model: 'test-model',
  choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
});

/** Speaks OpenAI's chat completions protocol on loopback. Set `respond` to say how. */
export async function startModelServer() {
  const http = Fastify({ forceCloseConnections: true });
  const model = {
    baseUrl: '',
    requests: [],
    respond: (reply): unknown => reply.code(500).send(),
    stop: () => http.close(),
  };
  http.post('/v1/chat/completions', ({ body, headers }, reply) => {
    model.requests.push({ body, headers });
    return model.respond(reply);
  });
  model.baseUrl = `${await http.listen({ host: '127.0.0.1', port: 0 })}/v1`;
  return model;
}
