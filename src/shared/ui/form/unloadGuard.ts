/** A phone gives an app no say when it is closed. Only the browser's twin has work to do. */
export function useUnloadGuard(_changed: boolean): void {}
