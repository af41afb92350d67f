// The JSON that crosses to the watch and back. targets/watch/Messages.swift is its twin.
import { z } from 'zod';

const time = z.int().min(0).max(Date.UTC(2200, 0));
const count = z.int().nonnegative();
const amount = z.number().nonnegative();
const walkId = z.guid();
const fixes = z.array(
  z.object({
    t: time,
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number(),
    altitudeM: z.number().nullable().default(null),
  }),
);

/** A press of a button on the watch, or its latest readings. */
export const messageSchema = z.object({
  type: z.enum(['start', 'pause', 'resume', 'stop', 'heartRate']),
  walkId,
  t: time,
  hr: amount.max(300).nullish(),
  steps: count.nullish(),
  distanceM: amount.nullish(),
  /** Those since the previous reading. */
  fixes: fixes.nullish(),
});

/** All that the watch measured on one walk, which was stopped at `t`. */
export const recordingSchema = z.object({
  type: z.literal('recording'),
  walkId,
  t: time,
  steps: count,
  /** An interrupted one ended by a flat battery or another app's workout, not by Pause. */
  stretches: z.array(z.object({ startedAt: time, endedAt: time, isInterrupted: z.boolean() })),
  fixes,
  heartRates: z.array(z.object({ t: time, bpm: count })),
});

/** What the phone tells the watch. Each replaces the one before. */
export const phoneStateSchema = z.object({
  t: time,
  /** A walk for an idle watch to join. */
  walk: z.object({ walkId, durationS: amount, distanceM: amount }).nullable(),
  presses: z.array(z.object({ type: z.enum(['pause', 'resume', 'stop']), walkId, t: time })),
  todaySteps: count.nullable(),
  stepGoal: count,
  units: z.enum(['km', 'mi']),
});

export type Message = z.infer<typeof messageSchema>;
export type Recording = z.infer<typeof recordingSchema>;
export type PhoneState = z.infer<typeof phoneStateSchema>;
export type Press = PhoneState['presses'][number];

const fromWatch = z.discriminatedUnion('type', [messageSchema, recordingSchema]);

/** Null for anything malformed. */
export function readMessage(json: string): Message | Recording | null {
  try {
    return fromWatch.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
