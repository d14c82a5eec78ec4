import { SCENARIOS } from '../scenarios/all';
import { phone } from './devices';
import { userOn } from './host';

describe.each(Object.entries(SCENARIOS))('%s', (_, scenarios) => {
  test.each(Object.entries(scenarios))('%s', async (_name, play) => play(userOn(await phone())));
});
