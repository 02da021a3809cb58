import { useColorScheme } from 'react-native';
import tokens from './tokens.json';

export type Colors = typeof tokens.dark;
export type Tone = keyof Colors;

export const palettes: Record<'light' | 'dark', Colors> = tokens;

/** The tokens as values, for what a class name cannot reach: icons, canvases, native props. */
export const useColors = (): Colors => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
