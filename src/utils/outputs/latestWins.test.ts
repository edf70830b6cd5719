import { latestWins } from './latestWins';

jest.useFakeTimers();

test('of the values that pile up behind a slow call only the latest is sent, even after a failure', async () => {
  const sent = [];
  const send = latestWins(async (value) => {
    sent.push(value);
    await new Promise((resolve) => setTimeout(resolve, 100));
    throw new Error('refused');
  });
  send(1);
  await jest.advanceTimersByTimeAsync(50);
  send(2);
  const done = jest.fn();
  send(3).then(done);
  await jest.advanceTimersByTimeAsync(100);
  expect([sent, done.mock.calls.length]).toEqual([[1, 3], 0]);
  await jest.advanceTimersByTimeAsync(100);
  expect(done).toHaveBeenCalled();
});
