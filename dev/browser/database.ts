import type { BrowserContext, Page } from '@playwright/test';
import type { Row } from '../../src/services/repository/sql';
import type { WorkerAnswer } from '../../src/services/repository/sqlite.worker';

declare const runSql: (sql: string) => Promise<WorkerAnswer>;

// As text, since a compiler would add names to a function that the page does not have.
const LISTENER = `{
  const { postMessage } = Worker.prototype;
  let id = 0;
  let busy = false;
  window.databaseIdle = async () => {
    while (busy) {
      busy = false;
      await runSql('SELECT 1');
    }
  };
  Worker.prototype.postMessage = function (request) {
    if (request.call === 'run') {
      busy = true;
      window.runSql = sql => new Promise(resolve => {
        const own = { ...request, id: --id, args: [request.args[0], { sql }] };
        this.addEventListener('message', ({ data }) => data.id === own.id && resolve(data));
        postMessage.call(this, own);
      });
    }
    postMessage.call(this, request);
  };
}`;

/** Lets `sql` reach the production build's database, which has no door of its own. */
export async function watchDatabase(context: BrowserContext): Promise<void> {
  await context.addInitScript(LISTENER);
}

/** Runs a statement on the app's own connection. */
export async function sql(page: Page, statement: string): Promise<Row[]> {
  const answer = await page.evaluate(text => runSql(text), statement);
  if ('error' in answer) throw new Error(answer.error);
  return answer.result as Row[];
}

/** Resolves once the app has no more statements to run. */
export async function databaseIdle(page: Page): Promise<void> {
  await page.evaluate('databaseIdle()');
}

export async function failWrites(page: Page, fail: boolean): Promise<void> {
  await databaseIdle(page);
  await sql(page, `PRAGMA query_only = ${Number(fail)}`);
}
