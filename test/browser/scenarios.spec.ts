import { SCENARIOS } from '../scenarios/all';
import { test } from './fixtures';

for (const [group, scenarios] of Object.entries(SCENARIOS)) {
  test.describe(group, () => {
    for (const [name, play] of Object.entries(scenarios)) test(name, ({ user }) => play(user));
  });
}
