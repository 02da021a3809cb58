import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { logRepository } from '@workout-timer/app-core/features/records/data/log-repository';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { press, renderApp } from '@/test/render-app';
import { resultOf } from '../../../../../../test/results';
import { cardTextOf } from '../domain/card-text';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///inter.ttf' }) }) },
}));

// Skia's mock draws nothing, so these two are put back on the real engine, in the widest font.
const skia = require('@shopify/react-native-skia');
const font = require('node:fs').readFileSync(
  'node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
);
skia.Skia.Data.fromURI = async () => skia.Skia.Data.fromBytes(new Uint8Array(font));
skia.drawAsImage = require('@shopify/react-native-skia/src/renderer/Offscreen').drawAsImage;

const fran = resultOf('fran', '2026-03-01', { scoreTimeSec: 270, notes: 'Private' });
const captured = new Uint8Array([137, 80, 78, 71]);

async function openCard() {
  await logRepository.merge([fran]);
  await renderApp({ profile: { weightUnit: 'lb' } });
  await press('Log', 'tab');
  await press(/^Fran/);
  await press('Share Card');
  const preview = await screen.findByLabelText(
    /Fran\. 4:30\. RX.*Thrusters · 95 lb/,
    {},
    { timeout: 20_000 },
  );
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  fireEvent(preview, 'display');
}

beforeEach(() => {
  jest.clearAllMocks();
  const capture = new File(Paths.cache, 'capture.png');
  capture.create({ overwrite: true });
  capture.write(captured);
  // view-shot answers with a path on iOS and a URI on Android.
  captureRef.mockResolvedValue(
    Platform.OS === 'ios' ? capture.uri.slice('file://'.length) : capture.uri,
  );
});

test('the card on screen is captured and sent to the share sheet as a dated PNG', async () => {
  await openCard();
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/workout-2026-03-01\.png$/);
  expect(options).toMatchObject({ mimeType: 'image/png', UTI: 'public.png' });
  expect([...(await new File(uri).bytes())]).toEqual([...captured]);
  expect(captureRef.mock.calls[0][0].current).not.toBeNull();
  expect(releaseCapture).toHaveBeenCalled();
});

test('a failed capture is explained, and can be tried again', async () => {
  await openCard();
  captureRef.mockRejectedValueOnce(new Error('No view'));
  await press('Share');
  expect(await screen.findByText(/The card was not shared/)).toBeVisible();
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('the card leaves out notes, and names a PR only for a member', () => {
  const text = (showsPR) => JSON.stringify(cardTextOf({ ...fran, isPR: true }, 'kg', showsPR));
  expect(text(true)).toContain('Personal record');
  expect(text(false)).not.toContain('Personal record');
  expect(text(true)).not.toContain('Private');
});
