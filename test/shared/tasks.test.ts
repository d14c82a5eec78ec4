import { coalesced, createQueue, yieldToScreen } from '../../src/shared/tasks';

test('a queue runs one task at a time, and goes on after a failure', async () => {
  const queue = createQueue();
  const ended = [];
  const slow = queue(async () => {
    await yieldToScreen();
    ended.push('slow');
    throw new Error('Disk full');
  });
  const quick = queue(async () => ended.push('quick'));
  await expect(slow).rejects.toThrow('Disk full');
  await quick;
  expect(ended).toEqual(['slow', 'quick']);
});

test('requests share a run that has not begun, but never one that has', async () => {
  const task = jest.fn(yieldToScreen);
  const request = coalesced(createQueue(), task);
  const early = [request(), request()];
  await Promise.resolve();
  expect(task).toHaveBeenCalledTimes(1);
  await Promise.all([...early, request(), request()]);
  expect(task).toHaveBeenCalledTimes(2);
});
