export type HeartRateSource = {
  /** Call it from a tap. If access is denied or there is no sensor, no reading ever comes. */
  requestAccess(): Promise<void>;
  /** 0 means that the sensor has lost the pulse. */
  listen(onReading: (bpm: number) => void): () => void;
};

/** A reading that no heart could give is no reading. */
export const pulseOf = (bpm: number) => (bpm >= 25 && bpm <= 250 ? Math.round(bpm) : undefined);
