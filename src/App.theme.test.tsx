import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import {
  applyChange,
  launchSignedInApp,
  pressControls,
} from '../test/appDriver';
import { createFakeServices } from '../test/fakeServices';
import { openPractice } from '../test/storeDriver';
import { App } from './App';
import { darkTheme, lightTheme } from './theme';

test.each([
  ['light', lightTheme, 'dark-content'],
  ['dark', darkTheme, 'light-content'],
])(
  "the phone's %s mode sets the text colour and the status bar",
  async (colorScheme, theme, expectedBarStyle) => {
    useColorScheme.mockReturnValue(colorScheme);
    await launchSignedInApp(createFakeServices());
    await pressControls('Build a test');
    expect(screen.getByText('Difficulty mix')).toHaveStyle({
      color: theme.colors.text,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      expectedBarStyle,
    );
  },
);

test('the question after a change of theme has the new colours', async () => {
  useColorScheme.mockReturnValue('light');
  const services = createFakeServices();
  await launchSignedInApp(services, openPractice);
  await pressControls('Continue practice');
  useColorScheme.mockReturnValue('dark');
  await applyChange(() => screen.rerender(<App services={services} />));
  await pressControls('Skip');
  expect(screen.getByText('Stem 2')).toHaveStyle({
    color: darkTheme.colors.text,
  });
});
