/** What badges are measured by. None of them falls when a later walk is added. */
export const NO_FIGURES = {
  walks: 0,
  dawnWalks: 0,
  totalM: 0,
  newGroundM: 0,
  longestM: 0,
  mostNewCells: 0,
  longestStreak: 0,
  towns: 0,
};

export type Figures = typeof NO_FIGURES;
