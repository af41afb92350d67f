import { palettes, type ColorRole } from '../../../src/design/palette';

/** Hands the app's colours to the page's style sheets, as variables named by role. */
export function paintPage() {
  const { light, dark } = palettes;
  for (const role of Object.keys(light) as ColorRole[])
    document.body.style.setProperty(`--${role}`, `light-dark(${light[role]}, ${dark[role]})`);
}
