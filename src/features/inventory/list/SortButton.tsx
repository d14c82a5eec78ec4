import { memo, type ReactElement } from 'react';
import { useJournal, useSelect } from '../../../services/journal/context';
import { SORTS, type Sort } from '../../../shared/domain/records/settings';
import { useTheme } from '../../../shared/theme/theme';
import { useFeedback } from '../../../shared/ui/feedback/feedback';
import { IconButton } from '../../../shared/ui/IconButton';
import { TextButton } from '../../../shared/ui/TextButton';

const WORDS: Record<Sort, { short: string; full: string; order: string }> = {
  name: { short: 'Name', full: 'Name', order: 'A to Z' },
  purchaseDate: { short: 'Purchased', full: 'Purchase date', order: 'newest first' },
  productionYear: { short: 'Year', full: 'Production year', order: 'oldest first' },
  rating: { short: 'Rating', full: 'Rating', order: 'highest first' },
};

export const SortButton = memo((): ReactElement => {
  const journal = useJournal();
  const { ask } = useFeedback();
  const { crowded } = useTheme();
  const current = useSelect(state => state.flags.sort);
  const { short, full, order } = WORDS[current];
  const message = `Sorted by ${full.toLowerCase()}, ${order}.`;

  async function choose(): Promise<void> {
    const sort = await ask({
      title: 'Sort',
      message,
      choices: SORTS.map(value => ({
        label: WORDS[value].full,
        value,
        ...(value === current ? { icon: 'check' } : { kind: 'other' }),
      })),
    });
    if (sort) journal.remember({ sort });
  }

  if (crowded) return <IconButton label="Sort" icon="swap-vertical" onPress={choose} />;
  return (
    <TextButton
      label={short}
      aria-label="Sort"
      accessibilityHint={message}
      icon="swap-vertical"
      onPress={choose}
    />
  );
});
