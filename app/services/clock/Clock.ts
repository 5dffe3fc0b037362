export interface Clock {
  /** The returned date's time zone decides the local day and week. */
  getNow: () => Date;
}
