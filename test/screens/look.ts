import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const isHidden = ({ props }) => props['aria-hidden'] || props.accessibilityElementsHidden;
const textOf = node =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('');

// A list reuses its rows, so their order in the tree is not their order on the screen.
const topOf = ({ props }) => ('index' in props && StyleSheet.flatten(props.style)?.top) || 0;

function within(node) {
  if (isHidden(node)) return [];
  const children = node.type === 'Text' ? [] : (node.children ?? []);
  return [node, ...children.sort((a, b) => topOf(a) - topOf(b)).flatMap(within)];
}

export const viewsShown = () => [screen.toJSON()].flat().flatMap(within);

export function lookAtScreen() {
  const shown = viewsShown();
  const ofType = (type: string) => shown.filter(node => node.type === type);
  return {
    texts: ofType('Text').map(textOf),
    labels: shown.map(labelOf).filter(Boolean),
    chosen: shown.filter(({ props }) => props.accessibilityState?.checked).map(labelOf),
    values: Object.fromEntries(ofType('TextInput').map(node => [labelOf(node), node.props.value])),
  };
}
