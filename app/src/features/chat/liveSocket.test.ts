const { jest } = import.meta;

/** As on Android, where closing does nothing to a socket that is still connecting. */
class PhoneSocket {
  static all = [];
  isOpen = false;
  sent = [];
  constructor() {
    PhoneSocket.all.push(this);
  }
  open() {
    this.isOpen = true;
    this.onopen();
  }
  send(frame) {
    this.sent.push(JSON.parse(frame));
  }
  close() {
    this.isOpen = false;
  }
}

test('a socket that was given up while connecting is closed when it opens, and says no hello', async () => {
  let reconnect;
  jest.unstable_mockModule('../../platform/connection', () => ({ onReconnect: (listener) => (reconnect = listener) }));
  jest.unstable_mockModule('../../platform/foreground', () => ({ onForeground: jest.fn() }));
  jest.unstable_mockModule('../../platform/serverUrl', () => ({ serverUrl: 'http://127.0.0.1' }));
  jest.unstable_mockModule('../../platform/session', () => ({
    expireToken: jest.fn(),
    useSession: { getState: () => ({ token: 'token' }), subscribe: jest.fn() },
  }));
  globalThis.WebSocket = PhoneSocket;
  const { listenToChat } = await import('./liveSocket');
  jest.useFakeTimers();

  listenToChat(jest.fn());
  reconnect();
  for (const socket of PhoneSocket.all) socket.open();

  expect(PhoneSocket.all).toMatchObject([
    { isOpen: false, sent: [] },
    { isOpen: true, sent: [{ type: 'hello' }] },
  ]);
});
