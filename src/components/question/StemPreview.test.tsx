import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildQuestion } from '../../../test/builders';
import { renderThemed } from '../../../test/renderThemed';
import { StemPreview } from './StemPreview';

const STEM = 'Meera ate 3/8 of a cake and gave the rest to her two brothers.';

function renderPreview(fields) {
  renderThemed(
    <StemPreview
      question={buildQuestion(1, fields)}
      variant="label"
      lineCount={2}
    />,
  );
}

test.each([
  [340, 1, STEM],
  [240, 1, 'Meera ate 3/8 of a cake and gave the rest to her…'],
  [240, 1.5, 'Meera ate 3/8 of a cake and gave…'],
])(
  'a width of %i at a font scale of %d shows "%s"',
  (width, fontScale, expectedText) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    renderPreview({ stem: STEM });
    fireEvent(screen.getByRole('group'), 'layout', {
      nativeEvent: { layout: { width } },
    });
    expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
  },
);

test('an English stem keeps its slashes, and is truncated by the platform', () => {
  renderPreview({ stem: 'Open 24/7', chapterId: 'english-7-comprehension' });
  expect(screen.getByText('Open 24/7')).toHaveProp('numberOfLines', 2);
});
