import { render, screen } from '@testing-library/react-native';
import glyphs from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { Stars } from '../../../src/shared/ui/Stars';

const [LIT, UNLIT] = [glyphs.star, glyphs['star-outline']].map(code => String.fromCodePoint(code));

test.each([1, 3, 5])('a rating of %i lights that many of five stars', rating => {
  render(<Stars rating={rating} />);
  expect(screen.getByRole('img')).toHaveTextContent(LIT.repeat(rating) + UNLIT.repeat(5 - rating));
});
