import { act, screen } from '@testing-library/react-native';
import { palettes } from '@workout-timer/app-core/theme/colors';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Appearance, AppState, Platform, processColor, StyleSheet } from 'react-native';
// NativeWind leaves class names alone under Jest unless this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { INTERNAL_RESET } from 'react-native-css-interop/dist/shared';
import { colorScheme } from 'react-native-css-interop/dist/runtime/native/appearance-observables';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { press, renderApp } from './render-app';

/** What Metro does for a phone: Tailwind's CSS, turned into style rules. */
const COMPILE = `
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  require('postcss')(require('tailwindcss'))
    .process(require('fs').readFileSync('global.css'), { from: 'global.css' })
    .then(({ css }) => cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }))
    .then((rules) => console.log(JSON.stringify(rules)));`;

const styleOf = (element) => StyleSheet.flatten(element.props.style);

test('class names give a phone the theme’s colours and fonts, in light and in dark', async () => {
  const cwd = path.join(__dirname, '..');
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  injectData(JSON.parse(execFileSync(process.execPath, ['-e', COMPILE], { cwd, env }).toString()));
  const listen = jest.spyOn(Appearance, 'addChangeListener');
  AppState.currentState = 'active';
  colorScheme[INTERNAL_RESET](Appearance);
  await renderApp({ profile: {} });
  await press('Spin');

  for (const scheme of ['light', 'dark']) {
    act(() => listen.mock.calls.forEach(([listener]) => listener({ colorScheme: scheme })));
    const start = styleOf(await screen.findByRole('button', { name: 'Start' }));
    expect(start).toMatchObject({ minHeight: 48, borderRadius: 16 });
    expect(processColor(start.backgroundColor)).toBe(processColor(palettes[scheme].accent));
  }
  expect(styleOf(screen.getByText('Start'))).toMatchObject({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 16,
  });
});
