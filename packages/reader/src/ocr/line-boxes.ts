import type { TiltedBox } from './grey-image.ts';
import { coreBox, grown, mainAxis, type TextArea } from './text-areas.ts';

export interface LineBoxes {
  /** The direction of most lines. Which end they start at is not known yet. */
  readonly angle: number;
  readonly boxes: readonly TiltedBox[];
}

/** A shorter core does not tell its own direction. */
const isLong = (core: TiltedBox): boolean => core.width > 4 * core.height;

/** How far a direction is from another when their ends do not matter, from -π/2 to π/2. */
const offBy = (angle: number, from: number): number => angle - from - Math.PI * Math.round((angle - from) / Math.PI);

function meanDirection(cores: readonly TiltedBox[]): number {
  const sum = (part: (angle: number) => number): number =>
    cores.reduce((total, core) => total + core.width * part(2 * core.angle), 0);
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
}

export function lineBoxes(areas: readonly TextArea[]): LineBoxes {
  const cores = areas.map((area) => coreBox(area, mainAxis(area)));
  const long = cores.filter(isLong);
  const rough = meanDirection(long);
  // Print along the paper's edge runs across the rest, and must not pull the mean.
  const along = long.filter((core) => Math.abs(offBy(core.angle, rough)) < Math.PI / 8);
  const angle = along.length > 0 ? meanDirection(along) : rough;
  const boxes = areas.flatMap((area, index) => {
    const core = cores[index];
    if (!core || !isLong(core)) return [grown(coreBox(area, angle))];
    const tilt = offBy(core.angle, angle);
    return Math.abs(tilt) < Math.PI / 4 ? [grown({ ...core, angle: angle + tilt })] : [];
  });
  return { angle, boxes };
}
