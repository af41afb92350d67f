import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { MAX_FOOT_SPEED_MPS, secondsBetween, type Stage } from './stage';

/** Faster than a train is no travel, but the receiver correcting itself. */
const MAX_VEHICLE_SPEED_MPS = 100;
const STANDING_MPS = 0.7;
const BRISK_WALK_MPS = 2.5;
/** 18 km/h, which a bicycle or a tram keeps up and hardly a runner. */
const FAST_RUN_MPS = 5;
/** How far a step may exceed what its time allows before it counts as a jump. */
const JUMP_SLACK_M = 20;
/** How far it takes to show a ride: above a sprint, above a fast run, or with no fix on the way. */
const RIDE_M = { aboveSprint: 150, aboveRun: 500, unseen: 400 };
/** How far a slower pace takes to undo that much, so that a runner's spurts never add up. */
const DISPROOF_M = 2000;
/** A vehicle takes no longer than this to pull away or to brake. */
const SPEED_CHANGE_S = 20;
/** How long a spell outlives its last fast step: a tram's halt, a red light, or slow traffic. */
const WAIT_S = { inDoubt: 60, atWalkingPace: 90, atRunningPace: 300 };
const PACE_WINDOW_S = { min: 5, perAccuracy: 0.6 };

interface Step {
  fix: Fix;
  metres: number;
  seconds: number;
}

/** Everything since the pace rose above a walk. */
interface Spell {
  steps: Step[];
  /** The share of a ride that has been seen. From 1, it is one. */
  proof: number;
  lastFast: Fix | null;
  /** Where a ride would end: the last fix up to which the moving pace was above a walk. */
  lastBrisk: Fix;
  behindBriskM: number;
}

const isFaster = ({ metres, seconds }: Step, speedMps: number, slackM = 0) =>
  metres > speedMps * seconds + slackM;

/** Speed over enough seconds for the receiver's error not to look like any. */
function createPace() {
  let recent: Fix[] = [];
  return {
    restartAt: (fix: Fix) => void (recent = [fix]),
    at(fix: Fix) {
      const windowS = Math.max(PACE_WINDOW_S.min, PACE_WINDOW_S.perAccuracy * (fix.accuracyM ?? 0));
      while (recent[1] && secondsBetween(recent[1], fix) >= windowS) recent.shift();
      const from = recent[0]!;
      recent.push(fix);
      return greatCircleM(from, fix) / Math.max(windowS, secondsBetween(from, fix));
    },
  };
}

function note(spell: Spell, step: Step, paceMps: number, running: boolean) {
  const metres = paceMps * step.seconds;
  // Underground, the wait on the platform brings a train's average down to a jog.
  const unseen = !running && paceMps > BRISK_WALK_MPS && metres >= RIDE_M.unseen;
  spell.steps.push(step);
  if (unseen || paceMps > FAST_RUN_MPS) {
    const neededM = paceMps > MAX_FOOT_SPEED_MPS ? RIDE_M.aboveSprint : RIDE_M.aboveRun;
    spell.proof += unseen ? 1 : metres / neededM;
    spell.lastFast = step.fix;
  } else if (spell.proof < 1) {
    spell.proof = Math.max(0, spell.proof - metres / DISPROOF_M);
    if (spell.proof === 0) spell.lastFast = null;
  }

  if (paceMps < STANDING_MPS) return;
  spell.behindBriskM += BRISK_WALK_MPS * step.seconds - metres;
  if (spell.behindBriskM < 0 || spell.lastFast === step.fix) {
    spell.lastBrisk = step.fix;
    spell.behindBriskM = 0;
  }
}

/** How many steps a ride took that was still under way at `until`. */
function stepsRidden(steps: readonly Step[], until: Fix): number {
  const onFoot = steps.findIndex(
    (step) =>
      step.fix.t > until.t &&
      (!isFaster(step, BRISK_WALK_MPS) || secondsBetween(until, step.fix) > SPEED_CHANGE_S),
  );
  return onFoot < 0 ? steps.length : onFoot;
}

/** Measures stretches at vehicle speed and, unless they count, leaves them out of the line. */
export function withoutRides(
  next: Stage,
  counted: boolean,
  onRide: (metres: number) => void,
): Stage {
  const pace = createPace();
  let last: Fix | null = null;
  let spell: Spell | null = null;
  /** The pace rose and no ride came of it, so a runner's line need not wait. */
  let running = false;

  function settle({ steps, proof }: Spell, rodeUntil: Fix) {
    spell = null;
    const ridden = proof >= 1 ? stepsRidden(steps, rodeUntil) : 0;
    steps.forEach((step, index) => {
      const riding = index < ridden;
      const limitMps = riding ? MAX_VEHICLE_SPEED_MPS : MAX_FOOT_SPEED_MPS;
      const jumped = isFaster(step, limitMps, JUMP_SLACK_M);
      if (riding && !jumped) onRide(step.metres);
      const leftOut = riding && !counted;
      if (jumped || leftOut) next.end(true);
      if (!leftOut) next.add(step.fix);
    });
  }

  function settleIfDecided(open: Spell, fix: Fix, brisk: boolean) {
    const { steps, proof, lastFast, lastBrisk } = open;
    const since = (earlier: Fix) => secondsBetween(earlier, fix);
    if (!lastFast) {
      if (!brisk || since(steps[0]!.fix) >= SPEED_CHANGE_S) settle(open, fix);
    } else if (since(lastFast) >= (proof < 1 ? WAIT_S.inDoubt : WAIT_S.atRunningPace))
      settle(open, lastFast);
    else if (since(lastBrisk) >= WAIT_S.atWalkingPace) settle(open, lastBrisk);
  }

  return {
    add(fix) {
      const from = last;
      last = fix;
      if (!from) {
        pace.restartAt(fix);
        return next.add(fix);
      }
      const step = { fix, metres: greatCircleM(from, fix), seconds: secondsBetween(from, fix) };
      if (isFaster(step, MAX_VEHICLE_SPEED_MPS)) pace.restartAt(fix);
      const stepMps = step.metres / step.seconds;
      const recentMps = pace.at(fix);
      // Jitter makes one step fast, and a jump the seconds after it. Only travel does both.
      const paceMps = Math.min(stepMps, recentMps);
      const maybeBrisk = Math.max(stepMps, recentMps) > BRISK_WALK_MPS;
      running &&= maybeBrisk;
      if (!spell && (running ? stepMps <= FAST_RUN_MPS : !maybeBrisk)) return next.add(fix);

      spell ??= { steps: [], proof: 0, lastFast: null, lastBrisk: fix, behindBriskM: 0 };
      note(spell, step, paceMps, running);
      settleIfDecided(spell, fix, maybeBrisk && !running);
      if (!spell) running = maybeBrisk;
    },
    end(jumped) {
      if (spell) settle(spell, spell.lastBrisk);
      last = null;
      running = false;
      next.end(jumped);
    },
  };
}
