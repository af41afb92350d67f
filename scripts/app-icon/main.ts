import CanvasKitInit from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { palettes } from '../../src/design/palette';

const SIZE = 1024;
const STREETS = [-20, 330, 680, 1030].map((at) => `M${at} -400V1400M-400 ${at}H1400`).join('');
const TRAIL = 'M330 1400V790Q330 680 440 680H570Q680 680 680 570V330';
const WALKER = [680, 330] as const;

interface Look {
  frost: [string, string];
  street: string;
  /** Android crops its icon to the middle two thirds. */
  scale?: number;
  corner?: number;
}

const LIGHT: Look = { frost: ['#E3ECF5', '#B7CADD'], street: '#F1F6FB' };
const icons: Record<string, Look> = {
  icon: LIGHT,
  'icon-dark': { frost: ['#2A3848', palettes.dark.background], street: '#33424F' },
  'adaptive-icon': { ...LIGHT, scale: 0.72 },
  splash: { ...LIGHT, corner: 230 },
};

async function main() {
  const kit = await CanvasKitInit();

  function paint(colors: string[], { width = 0, blur = 0, alpha = 1 } = {}) {
    const brush = new kit.Paint();
    const stops = [colors[0]!, colors.at(-1)!].map((color) => kit.parseColorString(color));
    brush.setAntiAlias(true);
    brush.setShader(
      kit.Shader.MakeLinearGradient([0, 0], [0, SIZE], stops, null, kit.TileMode.Clamp),
    );
    brush.setAlphaf(alpha);
    brush.setStyle(width ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
    brush.setStrokeWidth(width);
    brush.setStrokeCap(kit.StrokeCap.Round);
    if (blur) brush.setMaskFilter(kit.MaskFilter.MakeBlur(kit.BlurStyle.Normal, blur, true));
    return brush;
  }

  for (const [name, { frost, street, scale = 1, corner = 0 }] of Object.entries(icons)) {
    const surface = kit.MakeSurface(SIZE, SIZE)!;
    const canvas = surface.getCanvas();
    const trail = kit.Path.MakeFromSVGString(TRAIL)!;
    const meadow = [palettes.dark.accent, palettes.light.accent];

    canvas.clipRRect(kit.RRectXY([0, 0, SIZE, SIZE], corner, corner), kit.ClipOp.Intersect, true);
    canvas.drawPaint(paint(frost));
    canvas.concat(kit.Matrix.scaled(scale, scale, SIZE / 2, SIZE / 2));
    canvas.rotate(-12, SIZE / 2, SIZE / 2);
    canvas.drawPath(kit.Path.MakeFromSVGString(STREETS)!, paint([street], { width: 44 }));
    canvas.drawPath(trail, paint(meadow, { width: 290, blur: 40, alpha: 0.45 }));
    canvas.drawPath(trail, paint(meadow, { width: 190, blur: 2 }));
    canvas.drawPath(trail, paint(['#FFFFFF'], { width: 44 }));
    canvas.drawCircle(...WALKER, 104, paint(['#0A3A28'], { blur: 22, alpha: 0.3 }));
    canvas.drawCircle(...WALKER, 104, paint(['#FFFFFF']));
    canvas.drawCircle(...WALKER, 72, paint([palettes.light.route]));
    writeFileSync(`assets/${name}.png`, surface.makeImageSnapshot().encodeToBytes()!);
  }
}

void main();
