const { jest } = import.meta;

const TBILISI = { lat: 41.72, lng: 44.79 };
const GUDAURI = { lat: 42.48, lng: 44.48 };

test('a list for a guessed area does not replace the one for the real position', async () => {
  const replies = [];
  const call = (_, { query }) => new Promise((resolve) => replies.push(() => resolve([query])));
  jest.unstable_mockModule('../../platform/api', () => ({ api: { call } }));
  jest.unstable_mockModule('../../platform/map/areas', () => ({ TBILISI, useLastArea: { getState: () => ({}) } }));
  jest.unstable_mockModule('../../platform/keyValues', () => ({
    keyValues: { getItem: () => null, setItem: jest.fn() },
  }));
  const { fetchRescuers, refreshStaleRescuers, useKeptRescuers } = await import('./kept');

  const fetches = [fetchRescuers(TBILISI), fetchRescuers(GUDAURI)];
  refreshStaleRescuers();
  expect(replies).toHaveLength(2);
  for (const reply of replies.reverse()) reply();
  await Promise.all(fetches);

  expect(useKeptRescuers.getState().rescuers).toEqual([GUDAURI]);
});
