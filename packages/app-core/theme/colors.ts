import { createContext, use } from 'react';
import tokens from './tokens.json';

export type Colors = typeof tokens.dark;
export type Tone = keyof Colors;
type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Colors> = tokens;

/** The system's theme. The app listens for it once, not once for each text and icon. */
export const SchemeContext = createContext<Scheme>('light');

/** The tokens as values, for what a class name cannot reach: icons, canvases, native props. */
export const useColors = (): Colors => palettes[use(SchemeContext)];
