import { Refusal } from '../../shared/errors';

type OnDemand = typeof import('./onDemand');

let loaded: OnDemand | undefined;

export async function loadSpreadsheets(): Promise<OnDemand> {
  loaded ??= await import('./onDemand').catch((cause: unknown) => {
    throw new Refusal("This part of Slowleaf couldn't be loaded. Reload the page.", { cause });
  });
  return loaded;
}

/** For the navigator. The screen opens only on a file that was read, so its code is there by then. */
export function getImportScreen(): OnDemand['ImportScreen'] {
  if (!loaded) throw new Error('No spreadsheet has been read');
  return loaded.ImportScreen;
}
