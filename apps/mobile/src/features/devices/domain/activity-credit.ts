import type { LogEntry } from '@workout-timer/catalog';

/** The system's record of exercise, which counts toward the athlete's activity goals. */
export type ActivityCredit = {
  isAllowed(): Promise<boolean>;
  /** Opens the system's consent screen or, once consent is given, the place to withdraw it. */
  changeConsent(): Promise<void>;
  /** Does nothing without consent. Crediting an entry twice leaves one record. */
  credit(entry: LogEntry): Promise<void>;
};
