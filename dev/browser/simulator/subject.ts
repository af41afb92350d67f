import type { ComponentType } from 'react';
import type { Phone } from './phone';
import type { Simulator } from './simulator';

export type TabName = 'Walker' | 'Phone' | 'Services' | 'Wrist' | 'Checks' | 'Outbox';

/** A titled card in the panel. It is mounted only while its tab is open. */
export interface PanelSection {
  tab: TabName;
  title: string;
  Controls: ComponentType;
}

/** A starting state, for the panel and for Playwright. Each begins with all storage erased. */
export interface Scenario {
  id: string;
  /** The number of the acceptance check that starts here. A check also has motion allowed. */
  check?: number;
  title: string;
  /** What to do next, and what should then happen. */
  next: string;
  /** Leaves onboarding to do and location unasked. Otherwise both are settled. */
  freshInstall?: boolean;
  /** Runs before the app is launched. */
  before?: (phone: Phone) => unknown;
  /** Runs once it is launched. The loading page stays until this resolves. */
  after?: (simulator: Simulator) => unknown;
}

/** What one part of the app adds to the simulator. */
export interface Subject {
  sections?: PanelSection[];
  /** Rows for the Permissions card. */
  Permissions?: ComponentType;
  /** Shown on the phone while it is locked. */
  LockScreen?: ComponentType;
  scenarios?: Scenario[];
  /** Runs at every launch. */
  connect?: (simulator: Simulator) => void;
}
