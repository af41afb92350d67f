import { transformFileSync } from '@babel/core';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { cardProps } from '../../src/device/wrist/liveActivity';
import type { LiveCard } from '../../src/services/liveActivity';
import { expo, ROOT, type Build } from './workspace';

const WIDGETS = join(ROOT, 'node_modules/expo-widgets');

const WALKING: LiveCard = {
  distanceM: 1250,
  durationS: 900,
  steps: 1700,
  text: { distance: '1.25 km', duration: '15:00', steps: '1,700' },
  countsFrom: 1_800_000_000_000,
  staleAt: null,
};

function layoutAsText(): string {
  const compiled = transformFileSync(join(ROOT, 'src/device/wrist/WalkCard.tsx'), {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', ...{ platform: 'ios', engine: 'hermes', isDev: false } },
  });
  const exports = { WalkCard: '' };
  runInNewContext(compiled?.code ?? '', { exports, require: () => ({}) });
  return exports.WalkCard;
}

/** Runs the card as the widget extension does: as text, with nothing but the library's runtime. */
export function checkLiveCard(runtimePath: string, build: Build) {
  expo(
    'cli',
    ROOT,
    build,
    [
      ...['export:embed', '--platform', 'ios', '--dev', 'false', '--skip-server'],
      ...['--entry-file', join(WIDGETS, 'bundle/index.ts'), '--bundle-output', runtimePath],
    ],
    { EXPO_OVERRIDE_METRO_CONFIG: join(WIDGETS, 'metro.config.js') },
  );
  const script = `${readFileSync(runtimePath, 'utf8')}
    globalThis.__expoWidgetLayout = (${layoutAsText()});
    JSON.stringify(__expoWidgetRender(...inputs));`;
  const render = (card: LiveCard, isStale: boolean) =>
    runInNewContext(script, { inputs: [cardProps(card), { isStale }] }) as string;

  const walking = render(WALKING, false);
  for (const text of ['1.25 km', '1,700', '"timerInterval":{"lower":1800000000000'])
    assert.ok(walking.includes(text), `the card lacks ${text}`);
  assert.match(render({ ...WALKING, countsFrom: null }, false), /Paused.*15:00/);
  assert.doesNotMatch(render(WALKING, true), /timerInterval/);

  // The extension silently leaves out a view that it doesn't know.
  const known = readFileSync(join(WIDGETS, 'ios/Widgets/DynamicView.swift'), 'utf8');
  for (const [, view] of walking.matchAll(/"type":"(\w+View)"/g))
    assert.ok(known.includes(`case "${view}"`), `the extension can't draw ${view}`);
}
