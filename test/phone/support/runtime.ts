// Makes Node's globals those of a phone, for our code and for the libraries that it calls.
import hermesLacks from '../../../app/hermesLacks.json';

const node = process.getBuiltinModule('node:vm').runInThisContext('globalThis');

for (const [owner, properties] of Object.entries(hermesLacks)) {
  const builtIn = owner.split('.').reduce((parent, name) => parent[name], globalThis);
  for (const property of properties) delete builtIn[property];
}

/** The native side of Expo's fetch, which gets only an address, headers and bytes. */
Object.assign(globalThis.expo.modules.ExpoFetchModule, {
  NativeRequest: class {
    constructor(response) {
      Object.assign(this, { response, cancelling: new node.AbortController() });
    }
    async start(url, { method, headers }, body) {
      this.response.answer = await node.fetch(url, { method, headers, body, signal: this.cancelling.signal });
    }
    cancel() {
      this.cancelling.abort();
    }
  },
  NativeResponse: class {
    get status() {
      return this.answer.status;
    }
    get _rawHeaders() {
      return [...this.answer.headers];
    }
    text() {
      return this.answer.text();
    }
    arrayBuffer() {
      return this.answer.arrayBuffer();
    }
    addListener() {}
  },
});

const install = (globals) => {
  for (const [name, value] of Object.entries(globals))
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
};

const ABORT_API = 'react-native/src/private/webapis/dom/abort-api';
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
install({
  fetch: jest.requireActual('expo/fetch').fetch,
  Headers,
  Request,
  Response,
  FormData: installFormDataPatch(jest.requireActual('react-native/Libraries/Network/FormData').default),
  AbortController: jest.requireActual(`${ABORT_API}/AbortController`).AbortController,
  AbortSignal: jest.requireActual(`${ABORT_API}/AbortSignal`).AbortSignal_public,
  WebSocket: node.WebSocket,
});

// An app's timers end with it. Node's would keep jest from exiting.
const timers = [];
let hasEnded = false;
install({
  setTimeout(...callbackAndDelay) {
    timers.push(node.setTimeout(...callbackAndDelay));
    // A reply or a closing socket can still set one.
    if (hasEnded) clearTimeout(timers.at(-1));
    return timers.at(-1);
  },
});
afterAll(() => {
  hasEnded = true;
  timers.forEach(clearTimeout);
});

// React records a stack for each element that it makes, and jest would have them 100 frames deep.
Error.stackTraceLimit = 10;
