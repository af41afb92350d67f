import type { ExploredTown } from '../explored';

export const placeName = ({ region, percent }: ExploredTown) =>
  percent === null ? `Near ${region.name}` : region.name;

export const formatPercent = (percent: number) => `${percent.toFixed(1)}%`;
