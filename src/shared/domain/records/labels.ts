import { dotted } from '../text/format';
import type { Item, ItemFields } from './item';
import type { Strength } from './limits';

export function brandAndLine(item: ItemFields): string {
  return dotted(item.brand, item.line);
}

/** "Robusto (Tres Lomas · Añejado)", which tells two boxes of one name apart. */
export function fullName(item: Item): string {
  const maker = brandAndLine(item);
  return maker ? `${item.name} (${maker})` : item.name;
}

export function strengthLabel(strength: Strength): string {
  return strength === 'MildMedium' ? 'Mild-Medium' : strength;
}
