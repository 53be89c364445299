export default () => globalThis.phoneServer.stop();
