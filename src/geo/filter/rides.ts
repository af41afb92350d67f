import type { Fix } from '../route';
import { greatCircleM } from '../sphere';
import { MAX_FOOT_SPEED_MPS, secondsBetween, type Stage } from './stage';

/** Faster than a train is no travel, but the receiver correcting itself. */
const MAX_VEHICLE_SPEED_MPS = 100;
const BRISK_WALK_MPS = 2.5;
/** How far a step may exceed what its time allows before it counts as a jump. */
const JUMP_SLACK_M = 20;
/** Longer than a sprint. */
const RIDE = { minM: 150, minS: 10, minBurstM: 40, brakingS: 20 };
/** How long the speed must stay low to settle a case. A ride has to outlast a red light. */
const CALM_S = { jitter: 3, doubt: 20, ride: 90 };

interface Step {
  fix: Fix;
  metres: number;
  seconds: number;
}

/** Everything since the speed first rose above a runner's. */
interface Spell {
  steps: Step[];
  /** The unbroken run of fast steps so far. Short ones are jitter, and don't add to `fast`. */
  burst: { from: Fix; metres: number; seconds: number } | null;
  fast: { metres: number; seconds: number; steps: number; until: Fix };
}

const isFaster = ({ metres, seconds }: Step, speedMps: number, slackM = 0) =>
  metres > speedMps * seconds + slackM;

const isRide = ({ fast }: Spell) => fast.metres >= RIDE.minM && fast.seconds >= RIDE.minS;

function noteFastStep(spell: Spell, from: Fix, step: Step) {
  const burst = (spell.burst ??= { from, metres: 0, seconds: 0 });
  burst.metres += step.metres;
  burst.seconds += step.seconds;
  if (greatCircleM(burst.from, step.fix) < RIDE.minBurstM) return;
  spell.fast = {
    metres: spell.fast.metres + burst.metres,
    seconds: spell.fast.seconds + burst.seconds,
    steps: spell.steps.length,
    until: step.fix,
  };
  burst.metres = burst.seconds = 0;
}

function stepsRidden(spell: Spell): number {
  if (!isRide(spell)) return 0;
  const { steps, fast } = spell;
  const onFoot = steps.findIndex(
    (step, index) =>
      index >= fast.steps &&
      (!isFaster(step, BRISK_WALK_MPS) || secondsBetween(fast.until, step.fix) > RIDE.brakingS),
  );
  return onFoot < 0 ? steps.length : onFoot;
}

/** Measures stretches at vehicle speed and, unless they count, leaves them out of the line. */
export function withoutRides(
  next: Stage,
  counted: boolean,
  onRide: (metres: number) => void,
): Stage {
  let last: Fix | null = null;
  let spell: Spell | null = null;

  function settle(ended: Spell) {
    spell = null;
    const ridden = stepsRidden(ended);
    ended.steps.forEach((step, index) => {
      const riding = index < ridden;
      const limitMps = riding ? MAX_VEHICLE_SPEED_MPS : MAX_FOOT_SPEED_MPS;
      const jumped = isFaster(step, limitMps, JUMP_SLACK_M);
      if (riding && !jumped) onRide(step.metres);
      const leftOut = riding && !counted;
      if (jumped || leftOut) next.end(true);
      if (!leftOut) next.add(step.fix);
    });
  }

  return {
    add(fix) {
      const from = last;
      last = fix;
      if (!from) return next.add(fix);
      const step = { fix, metres: greatCircleM(from, fix), seconds: secondsBetween(from, fix) };
      const fast = isFaster(step, MAX_FOOT_SPEED_MPS);
      if (!spell && !fast) return next.add(fix);

      spell ??= { steps: [], burst: null, fast: { metres: 0, seconds: 0, steps: 0, until: fix } };
      spell.steps.push(step);
      if (fast && !isFaster(step, MAX_VEHICLE_SPEED_MPS)) return noteFastStep(spell, from, step);
      spell.burst = null;
      const calmS = CALM_S[isRide(spell) ? 'ride' : spell.fast.steps > 0 ? 'doubt' : 'jitter'];
      if (secondsBetween(spell.fast.until, fix) >= calmS) settle(spell);
    },
    end(jumped) {
      if (spell) settle(spell);
      last = null;
      next.end(jumped);
    },
  };
}
