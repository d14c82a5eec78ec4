import { STAGES, type Item, type Stage } from '../records/records';

export function movesBackward(from: Stage, to: Stage): boolean {
  return STAGES.indexOf(to) < STAGES.indexOf(from);
}

/** The stages to offer, in one question, after an item's count changed or it was tasted. */
export function stagesToOffer(before: Item, after: Item, tasted: boolean): Stage[] {
  const offer: Stage[] = [];
  if (before.quantity > 0 && after.quantity === 0 && after.stage !== 'Finished') {
    offer.push('Finished');
  }
  if (tasted && after.stage === 'Aging') offer.push('Opened');
  return offer;
}
