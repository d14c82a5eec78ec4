import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFlagStorage, DEFAULT_FLAGS } from '../../src/services/flags';

const CHOSEN = { ...DEFAULT_FLAGS, sort: 'purchaseDate', takeOne: true };
const storage = createAsyncStorage('slowleaf-flags');

afterEach(() => jest.restoreAllMocks());

test('flags are kept until they are cleared', async () => {
  await createFlagStorage().write(CHOSEN);
  expect(await createFlagStorage().read()).toEqual(CHOSEN);
  await createFlagStorage().clear();
  expect(await createFlagStorage().read()).toEqual(DEFAULT_FLAGS);
});

test.each([
  ['{"sort":"price","takeOne":true}', { ...DEFAULT_FLAGS, sort: 'name', takeOne: true }],
  ['{"sort":', DEFAULT_FLAGS],
  ['null', DEFAULT_FLAGS],
])('the stored text %s reads as %j', async (text, flags) => {
  await storage.setItem('flags', text);
  expect(await createFlagStorage().read()).toEqual(flags);
});

test('storage that fails raises no error', async () => {
  const calls = ['getItem', 'setItem', 'clear'].map(call =>
    jest.spyOn(storage, call).mockRejectedValue(new Error('No space left')),
  );
  const flags = createFlagStorage();
  await flags.write(CHOSEN);
  await flags.clear();
  expect(await flags.read()).toEqual(DEFAULT_FLAGS);
  calls.forEach(call => expect(call).toHaveBeenCalledTimes(1));
});
