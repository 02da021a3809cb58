import { createContext } from 'react';

/** The cues play above the navigator; the Clock screen is where their failure is shown. */
export const SoundFailedContext = createContext(false);
