import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { launchSignedInApp, pressControls } from '../test/appDriver';
import { createFakeServices } from '../test/fakeServices';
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
