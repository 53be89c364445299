import { describeError } from './log.ts';

test('a logged error keeps its cause and place, without what it quotes of a person', () => {
  const quoted = 'driver@example.com 482913 41.7151 192.0.2.7 eyJhbGciOiJIUzI1NiJ9abc';
  const error = Object.assign(new Error(`Refused: ${quoted}`), { code: 'EREFUSED', detail: quoted });

  expect(describeError(error)).toEqual({
    name: 'Error',
    code: 'EREFUSED',
    message: 'Refused: … … … … …',
    stack: expect.stringMatching(/^Error: \n.*log\.test\.ts/),
  });
});
