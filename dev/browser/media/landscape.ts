import { seededRandom } from '../../stand-ins/seededRandom';

/** Zenith, horizon, sun, farthest ridge and nearest ridge. */
const MOODS = [
  ['#2F7FD1', '#DDF1FA', '#FFFBE3', '#9CC3D9', '#174A2E'],
  ['#F08A6C', '#FFE6B0', '#FFFDF0', '#E9A48B', '#43284B'],
  ['#1D2B63', '#F79C7B', '#FFE0A3', '#A3688F', '#151735'],
  ['#7FB6C4', '#F7F3D9', '#FFFFFF', '#B9D2BD', '#2D5A3D'],
  ['#5A9BD5', '#FCE9C4', '#FFF8DC', '#D9B68C', '#7A3415'],
  ['#8DA9D6', '#FBE9EC', '#FFFFFF', '#D3D9EE', '#33486E'],
] as const;

export const LANDSCAPES = MOODS.length * 2;

const RIDGES = 5;

/** Hills and firs, as a stand-in for a photo. Time slides the near ridges past the far ones. */
export function paintLandscape(canvas: OffscreenCanvas, scene: number, seconds = 0) {
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  const random = seededRandom(scene + 1);
  const [zenith, horizon, sun, far, near] = MOODS[scene % MOODS.length]!;
  pen.setTransform(canvas.width / 400, 0, 0, canvas.height / 300, 0, 0);

  const sky = pen.createLinearGradient(0, 0, 0, 180);
  sky.addColorStop(0, zenith);
  sky.addColorStop(1, horizon);
  const [sunX, sunY] = [110 + random() * 180, 70 + random() * 40];
  const glow = pen.createRadialGradient(sunX, sunY, 19, sunX, sunY, 130);
  glow.addColorStop(0, sun);
  glow.addColorStop(0.015, `${sun}88`);
  glow.addColorStop(1, `${sun}00`);
  for (const wash of [sky, glow]) {
    pen.fillStyle = wash;
    pen.fillRect(0, 0, 400, 300);
  }

  for (let ridge = 0; ridge < RIDGES; ridge++) {
    const nearness = ridge / (RIDGES - 1);
    const phase = random() * 100;
    const heightAt = (x: number) =>
      140 +
      ridge * 31 +
      Math.sin(x / 70 + phase) * (20 - ridge * 2) +
      (Math.sin(x / 23 + phase * 2) * 8 + Math.sin(x / 8 + phase * 3) * 2) * (1 - nearness);

    pen.translate(-seconds * 3, 0);
    pen.fillStyle = `color-mix(in oklab, ${near} ${nearness * 100}%, ${far})`;
    pen.beginPath();
    pen.moveTo(0, 300);
    for (let x = 0; x <= 480; x += 2) pen.lineTo(x, heightAt(x));
    pen.lineTo(480, 300);
    for (let fir = 0; ridge >= 2 && fir < 38 - ridge * 8; fir++) {
      const x = random() * 480;
      const height = ridge ** 2.4 * (1.8 + random() * 1.6);
      for (let bough = 0; bough < 5; bough++) {
        const y = heightAt(x) + 4 - height * bough * 0.16;
        const reach = height * (0.22 - bough * 0.036);
        pen.moveTo(x - reach, y);
        pen.lineTo(x, y - height * 0.34);
        pen.lineTo(x + reach, y);
      }
    }
    pen.fill();
  }
}
