export interface LiveCard {
  distanceM: number;
  durationS: number;
  steps: number | null;
  /** The same figures as text, because the card is drawn where none of the app's code runs. */
  text: { distance: string; duration: string; steps: string };
  /** The moment from which the card's clock counts by itself. Null while paused. */
  countsFrom: number | null;
  /** If no update comes by then, the app has been killed, and the card says so. */
  staleAt: number | null;
}

/** The card on the Lock Screen and in the Dynamic Island. It outlives a kill. */
export interface LiveActivity {
  /** False once the user has swiped it away, or the system has ended it after eight hours. */
  isShown(): boolean;
  /** Throws in the background, and if the user has turned Live Activities off. */
  start(card: LiveCard): void;
  update(card: LiveCard): Promise<void>;
  end(): Promise<void>;
}
