import { STAGES, type Item, type Stage } from '../records/item';

export function movesBackward(from: Stage, to: Stage): boolean {
  return STAGES.indexOf(to) < STAGES.indexOf(from);
}

/** Whether the item has a cigar to smoke. A Finished one has none, whatever its count says. */
export function isOnHand({ stage, quantity }: Item): boolean {
  return stage !== 'Finished' && quantity > 0;
}

/** The stages to offer, in one question, after an item's count changed or it was tasted. */
export function stagesToOffer(before: Item, after: Item, tasted: boolean): Stage[] {
  const offer: Stage[] = [];
  if (before.quantity > 0 && after.quantity === 0 && after.stage !== 'Finished') {
    offer.push('Finished');
  }
  const staysFinished = before.stage === 'Finished' && after.stage === 'Finished';
  const refilled = staysFinished && before.quantity === 0 && after.quantity > 0;
  if (refilled || (tasted && after.stage === 'Aging')) offer.push('Opened');
  return offer;
}
