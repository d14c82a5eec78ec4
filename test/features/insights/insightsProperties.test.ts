import fc from 'fast-check';
import { findInsights } from '../../../src/features/insights/insights';
import { byId } from '../../support/maps';
import { anItem, aTasting } from '../../support/records';
import { CATEGORIES, SEEDED, someTags, someTastings, TAGS } from './arbitraries';

const LABELS = Object.keys(CATEGORIES);

const someItem = fc.record({
  name: fc.constantFrom('A', 'B', 'C', 'D'),
  stage: fc.constantFrom('Aging', 'Opened', 'Finished'),
  quantity: fc.nat(2),
  flavorTags: someTags,
});
const someBox = fc.record({ item: someItem.map(anItem), tastings: someTastings(4) });

function insightsOf(boxes) {
  const tastings = new Map(boxes.map(box => [box.item.id, box.tastings]));
  return findInsights(byId(boxes.map(box => box.item)), tastings);
}

function forAnyHumidor(check) {
  const humidors = fc.array(someBox, { maxLength: 8 });
  fc.assert(
    fc.property(humidors, boxes => check(boxes, insightsOf(boxes))),
    SEEDED,
  );
}

const profile = ({ item, tastings }) => [item, ...tastings].flatMap(record => record.flavorTags);

function score(box, label) {
  return profile(box).filter(tag => CATEGORIES[label].includes(tag)).length / profile(box).length;
}

function listed(boxes, label) {
  const key = ({ item }) => item.name + item.id;
  return boxes
    .map(box => ({ item: box.item, score: score(box, label) }))
    .filter(match => match.score >= 0.3)
    .sort((a, b) => b.score - a.score || (key(a) < key(b) ? -1 : 1));
}

const onHand = ({ item }) => item.stage !== 'Finished' && item.quantity > 0;

function bestRated(boxes, labels = LABELS) {
  let best = null;
  for (const label of labels) {
    const ratings = boxes
      .flatMap(box => box.tastings)
      .filter(({ flavorTags }) => flavorTags.some(tag => CATEGORIES[label].includes(tag)))
      .flatMap(({ rating }) => rating ?? []);
    if (ratings.length < 2) continue;
    const mean = ratings.reduce((a, b) => a + b) / ratings.length;
    const rank = [mean, Math.sign(listed(boxes.filter(onHand), label).length), ratings.length];
    const decides = rank.findIndex((value, index) => value !== best?.rank[index]);
    if (!best || rank[decides] > best.rank[decides]) best = { label, mean, rank };
  }
  return best;
}

const scored = matches => matches.map(({ item, count, total }) => ({ item, score: count / total }));

test("a match counts each of the item's and its tastings' tags as often as it occurs", () => {
  forAnyHumidor((boxes, { categories }) => {
    for (const { category, matches } of categories) {
      for (const { item, count, total } of matches) {
        const tags = profile(boxes.find(box => box.item === item));
        const own = tags.filter(tag => CATEGORIES[category.label].includes(tag));
        expect([count, total]).toEqual([own.length, tags.length]);
      }
    }
  });
});

test('each category lists the items that score 0.3 or more, strongest first', () => {
  forAnyHumidor((boxes, { categories }) => {
    expect(categories.map(({ category, matches }) => [category.label, scored(matches)])).toEqual(
      LABELS.map(label => [label, listed(boxes, label)]),
    );
  });
});

test('every tagged item is listed or counted as unplaced', () => {
  forAnyHumidor((boxes, insights) => {
    const tagged = boxes.filter(box => profile(box).length > 0);
    const unplaced = tagged.filter(box => LABELS.every(label => score(box, label) < 0.3));
    expect([insights.tagged, insights.unplaced]).toEqual([tagged.length, unplaced.length]);
  });
});

test('the best-rated category has the highest mean, and Try next comes from it', () => {
  forAnyHumidor((boxes, { best, nextBest }) => {
    const toTry = label => listed(boxes.filter(onHand), label);
    const first = bestRated(boxes);
    const firstWithSome = bestRated(
      boxes,
      LABELS.filter(label => toTry(label).length > 0),
    );
    const expected = [first, firstWithSome?.label === first?.label ? null : firstWithSome];
    expect(
      [best, nextBest].map(
        each => each && [each.category.label, each.average, scored(each.tryNext)],
      ),
    ).toEqual(expected.map(each => each && [each.label, each.mean, toTry(each.label)]));
  });
});

test('a score of exactly 0.3 is in, and one more tag from elsewhere puts it out', () => {
  const boundary = fc.property(fc.constantFrom(...TAGS), fc.nat(29), (tag, more) => {
    const at = LABELS.findIndex(label => CATEGORIES[label].includes(tag));
    const other = TAGS.find(candidate => !CATEGORIES[LABELS[at]].includes(candidate));
    const [count, total] = [3 + 3 * more, 10 + 10 * more];
    function matchesAmong(length) {
      const tastings = Array.from({ length }, (_, index) =>
        aTasting({ flavorTags: [index < count ? tag : other] }),
      );
      return insightsOf([{ item: anItem(), tastings }]).categories[at].matches;
    }
    expect(matchesAmong(total)).toMatchObject([{ count, total }]);
    expect(matchesAmong(total + 1)).toEqual([]);
  });
  fc.assert(boundary, SEEDED);
});
