import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { declaredTypes } from '../../../scripts/check-native/swift';
import examples from './examples.json';
import { messageSchema, phoneStateSchema, recordingSchema } from './messages';

const swift = declaredTypes(readFileSync('targets/watch/Messages.swift', 'utf8'));
const schemas = {
  Message: messageSchema,
  Recording: recordingSchema,
  PhoneState: phoneStateSchema,
};

const PLAIN = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Double: (value) => typeof value === 'number',
  Millis: Number.isSafeInteger,
  Int: (value) => value === (value | 0),
  MessageType: (value) => swift.MessageType.cases.includes(value),
};

/** The places where a value has a field that a Swift type lacks, or that `Codable` would refuse. */
function misfits(value, type: string | undefined, path: string): string[] {
  if (!type) return [path];
  if (type.endsWith('?')) return value == null ? [] : misfits(value, type.slice(0, -1), path);
  if (value == null) return [path];
  if (type.startsWith('[')) return value.flatMap((item) => misfits(item, type.slice(1, -1), path));
  if (type in PLAIN) return PLAIN[type](value) ? [] : [path];
  const { fields } = swift[type];
  return Object.keys({ ...fields, ...value }).flatMap((name) =>
    misfits(value[name], fields[name], `${path}.${name}`),
  );
}

const swiftPaths = (type: string): string[] =>
  Object.entries(swift[type.replace(/\W/g, '')]?.fields ?? {}).flatMap(([name, inner]) => [
    name,
    ...swiftPaths(inner).map((path) => `${name}.${path}`),
  ]);

function jsonPaths(value): string[] {
  if (Array.isArray(value)) return value.flatMap(jsonPaths);
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([name, inner]) => [
    name,
    ...jsonPaths(inner).map((path) => `${name}.${path}`),
  ]);
}

describe.each(Object.entries(examples))('the examples of %s', (type, values) => {
  test('pass the schema with every field kept', () => {
    expect(values.map((value) => schemas[type].parse(value))).toMatchObject(values);
  });

  test('fit the Swift type, and between them use all of its fields', () => {
    expect(values.flatMap((value) => misfits(value, type, type))).toEqual([]);
    expect(new Set(jsonPaths(values))).toEqual(new Set(swiftPaths(type)));
  });
});

test('Swift, the schemas and the examples know the same types of message', () => {
  const known = [...messageSchema.shape.type.options, recordingSchema.shape.type.value];
  const shown = [...examples.Message, ...examples.Recording].map(({ type }) => type);
  expect(swift.MessageType.cases).toEqual(known);
  expect(new Set(shown)).toEqual(new Set(known));
});
