/** What the app's error reporter has sent to the console in this test. */
export const reports = (global.slowleafReports ??= []);

const logError = console.error;
console.error = (first, ...rest) =>
  String(first).startsWith('Slowleaf failed') ? reports.push(first) : logError(first, ...rest);

beforeEach(() => {
  reports.length = 0;
});
