import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFlagStorage, DEFAULT_FLAGS } from '../../src/services/flags';

const CHOSEN = { sort: 'purchaseDate', takeOne: true };

test('flags are kept until they are cleared', async () => {
  await createFlagStorage('kept').write(CHOSEN);
  expect(await createFlagStorage('kept').read()).toEqual(CHOSEN);
  await createFlagStorage('kept').clear();
  expect(await createFlagStorage('kept').read()).toEqual(DEFAULT_FLAGS);
});

test.each([
  ['{"sort":"price","takeOne":true}', { sort: 'name', takeOne: true }],
  ['{"sort":', DEFAULT_FLAGS],
  ['null', DEFAULT_FLAGS],
])('the stored text %s reads as %j', async (text, flags) => {
  await createAsyncStorage('odd').setItem('flags', text);
  expect(await createFlagStorage('odd').read()).toEqual(flags);
});

test('storage that fails raises no error', async () => {
  const fail = () => Promise.reject(new Error('No space left'));
  Object.assign(createAsyncStorage('broken'), { getItem: fail, setItem: fail, clear: fail });
  const flags = createFlagStorage('broken');
  await flags.write(CHOSEN);
  await flags.clear();
  expect(await flags.read()).toEqual(DEFAULT_FLAGS);
});
