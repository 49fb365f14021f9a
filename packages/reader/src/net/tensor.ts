import { TILE } from './kernels.ts';
import type { Pointer } from './program.ts';
import { FLOAT_BYTES, wholePanels } from './weights.ts';

/** Floats by row, then pixel, then channel. */
export interface Tensor extends Pointer {
  readonly height: number;
  readonly width: number;
  readonly channels: number;
  /** Bytes from one pixel to the next. */
  readonly step: number;
}

export function newTensor(height: number, width: number, channels: number, room = wholePanels(channels)): Tensor {
  const step = room * FLOAT_BYTES;
  // Kernels work in whole tiles, and may run past the last pixel.
  return { block: { bytes: (height * width + 2 * TILE) * step }, offset: 0, height, width, channels, step };
}

export const pixelsOf = ({ height, width }: Tensor): number => height * width;
export const channelBytes = ({ channels }: Tensor): number => channels * FLOAT_BYTES;

export function pixelAt({ block, offset, width, step }: Tensor, row: number, column = 0): Pointer {
  return { block, offset: offset + (row * width + column) * step };
}

/** Some of the channels, in the same memory. */
export function channelsOf(tensor: Tensor, first: number, channels: number): Tensor {
  return { ...tensor, offset: tensor.offset + first * FLOAT_BYTES, channels };
}
