export const DEMO_ACCOUNTS = {
  owner: { email: 'demo@example.com', username: 'demo', purpose: 'An owner with two cars and three years of records' },
  friend: {
    email: 'friend@example.com',
    username: 'demo_friend',
    purpose: 'A second driver, to share, chat and help with',
  },
  provider: { email: 'workshop@example.com', username: 'demo_workshop', purpose: 'Runs a sample workshop' },
};
