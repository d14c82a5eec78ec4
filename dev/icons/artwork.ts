import { readFileSync } from 'node:fs';
import { DOMParser, XMLSerializer, type Element } from '@xmldom/xmldom';

const SOURCE = 'assets/icon/icon.svg';

export interface Variant {
  /** Corner radius of the ground as a share of its side (0.5 is a circle), or no ground at all. */
  ground: { cornerRadius: number } | 'none';
  /** Size of the leaf, where 1 is as drawn. */
  scale: number;
  /** Fills for the two halves of the leaf, in place of the drawn ones. */
  colors?: { blade: string; fold: string };
}

/** The drawing as SVG text, adapted for one use. */
export function drawVariant({ ground, scale, colors }: Variant): string {
  const svg = new DOMParser().parseFromString(readFileSync(SOURCE, 'utf8'), 'image/svg+xml');
  const part = (id: string): Element => {
    const element = svg.getElementById(id);
    if (!element) {
      throw new Error(`${SOURCE} needs an element with the id "${id}"`);
    }
    return element;
  };

  if (ground === 'none') {
    part('ground').setAttribute('fill', 'none');
  } else {
    const side = Number(part('ground').getAttribute('width'));
    part('ground').setAttribute('rx', String(side * ground.cornerRadius));
  }

  // The drawing's origin is its center, so scaling leaves the leaf centered.
  const leaf = part('leaf');
  leaf.setAttribute('transform', `scale(${scale}) ${leaf.getAttribute('transform') ?? ''}`);

  if (colors) {
    part('blade').setAttribute('fill', colors.blade);
    part('fold').setAttribute('fill', colors.fold);
  }
  return `${new XMLSerializer().serializeToString(svg)}\n`;
}
