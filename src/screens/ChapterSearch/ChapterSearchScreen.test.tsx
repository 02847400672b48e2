import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';

test('a search from Home opens the chapter of a topic', async () => {
  await launchSignedInApp(createFakeServices());
  await pressControls('Search');
  await enterText('Find a chapter or topic', 'reciprocal');
  expect(screen.queryByText('Number Play')).toBeNull();
  await pressControls('Working with Fractions');
  expect(screen.getByText('Practise this chapter')).toBeOnTheScreen();
});
