import { memo, type ReactElement } from 'react';
import { formatDay } from '../../../shared/domain/days';
import type { Tasting } from '../../../shared/domain/records/entries';
import type { Item } from '../../../shared/domain/records/item';
import type { SearchWord } from '../../../shared/domain/text/search';
import { makeStyles } from '../../../shared/theme/theme';
import { spoken } from '../../../shared/ui/spoken';
import { starsLabel } from '../../../shared/ui/Stars';
import { TastingSummary } from '../../../shared/ui/TastingSummary';
import { Text } from '../../../shared/ui/Text';
import type { OpenTasting } from '../useOpenTasting';
import { excerpt } from './excerpt';

interface Props {
  tasting: Tasting;
  item: Item;
  /** What is searched for, which the row marks in its notes. */
  words: readonly SearchWord[];
  onOpen: OpenTasting;
}

export const TimelineRow = memo(({ tasting, item, words, onOpen }: Props): ReactElement => {
  const styles = useStyles();
  const { id, itemId, tastedOn, rating, flavorTags } = tasting;
  const notes = excerpt(tasting.notes ?? '', words);
  const label = spoken(
    ...[item.name, item.brand, item.line, formatDay(tastedOn), rating && starsLabel(rating)],
    ...flavorTags,
    notes.map(part => part.text).join(''),
  );
  return (
    <TastingSummary
      item={item}
      tasting={tasting}
      day={formatDay(tastedOn, 'MMM D')}
      label={label}
      onPress={() => onOpen({ itemId, tastingId: id })}
    >
      {notes.map(({ text, marked }, index) =>
        marked ? (
          <Text key={index} variant="detailStrong" style={styles.marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </TastingSummary>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  marked: { backgroundColor: colors.tones.Aging.fill },
}));
