/** Screens in points: the smallest iPhone, a usual one and the largest. */
export const MODELS = {
  small: { width: 320, height: 568, corner: 18, top: 20, bottom: 0 },
  regular: { width: 393, height: 852, corner: 50, top: 54, bottom: 34 },
  large: { width: 430, height: 932, corner: 54, top: 54, bottom: 34 },
};

export type ModelName = keyof typeof MODELS;
