import { PANEL } from './kernels.ts';
import { type Arguments, type Pointer, type Program, ProgramWriter } from './program.ts';
import { channelBytes, channelsOf, newTensor, pixelAt, pixelsOf, type Tensor } from './tensor.ts';
import { FLOAT_BYTES, ONES, type PackedLayer, wholePanels, ZEROS } from './weights.ts';

const PANEL_BYTES = PANEL * FLOAT_BYTES;

/** Writes a network's program, an operation at a time. Those that have weights take the model's next layer. */
export class Operations {
  readonly input: Tensor;
  readonly #writer = new ProgramWriter();
  readonly #layers: PackedLayer[];

  constructor(layers: readonly PackedLayer[], height: number, width: number) {
    this.#layers = [...layers];
    this.input = newTensor(height, width, 1, 1);
    this.#writer.keep(this.input.block);
  }

  finish(start: number, output: Tensor): Program {
    if (this.#layers.length > 0) throw new Error('The model has more layers than its network');
    return this.#writer.finish(start, this.input.block, output.block, (pixelsOf(output) * output.step) / FLOAT_BYTES);
  }

  #next(x: Tensor): PackedLayer {
    const layer = this.#layers.shift();
    if (!layer || x.channels !== (layer.kind === 'dense' ? layer.inputs : layer.outputs)) {
      throw new Error('The model does not fit its network');
    }
    return layer;
  }

  #combine(to: Tensor, from: Tensor, others: Partial<Arguments<'combine'>>): Tensor {
    const plain = { factors: ONES, f_gain: 1, terms: ZEROS, termStep: 0 };
    const shape = { pixels: pixelsOf(from), size: channelBytes(from) };
    this.#writer.call('combine', { to, toStep: to.step, from, fromStep: from.step, ...shape, ...plain, ...others });
    return to;
  }

  #padded(x: Tensor, margin: number): Tensor {
    const to = newTensor(x.height, x.width + 2 * margin, x.channels, x.step / FLOAT_BYTES);
    this.#writer.call('pad', { to, from: x, rows: x.height, size: x.width * x.step, margin: margin * x.step });
    return to;
  }

  /** The next layer: a convolution of any kind, or a matrix product. */
  layer(x: Tensor): Tensor {
    const { kind, outputs, kernel, stride, weights, bias } = this.#next(x);
    const y = newTensor(Math.ceil(x.height / stride[0]), Math.ceil(x.width / stride[1]), outputs);
    const run = kernel[1] * channelBytes(x);
    const shared = { bias, size: y.step, fromStep: x.step * stride[1] };
    const dense = { ...shared, toStep: y.step, run, weightStep: PANEL_BYTES, panelStep: kernel[0] * run * PANEL };
    if (kernel[1] === 1) {
      this.#writer.call('dense', { ...dense, to: y, from: x, pixels: pixelsOf(x), rows: 1, rowStep: 0, weights });
      return y;
    }
    const source = this.#padded(x, kernel[1] >> 1);
    for (let row = 0; row < y.height; row++) {
      // Rows above and below the picture are zero, so their part of the kernel is left out.
      const top = row * stride[0] - (kernel[0] >> 1);
      const skipped = Math.max(0, -top);
      const line = {
        to: pixelAt(y, row),
        from: pixelAt(source, top + skipped),
        pixels: y.width,
        rows: Math.min(kernel[0], x.height - top) - skipped,
        rowStep: source.width * source.step,
        weights: weights + skipped * run * (kind === 'dense' ? PANEL : 1),
      };
      if (kind === 'dense') this.#writer.call('dense', { ...dense, ...line });
      else this.#writer.call(kernel[1] === 3 ? 'depthwise3' : 'depthwise5', { ...shared, ...line });
    }
    return y;
  }

  /** The next layer, followed by the smooth swish. */
  swishLayer(x: Tensor): Tensor {
    const y = this.layer(x);
    this.#writer.call('swish', { to: y, size: pixelsOf(y) * y.step });
    return y;
  }

  layerNorm(x: Tensor): Tensor {
    const { weights, bias } = this.#next(x);
    const y = newTensor(x.height, x.width, x.channels, x.step / FLOAT_BYTES);
    this.#writer.call('normalise', { to: y, from: x, fromStep: x.step, pixels: pixelsOf(x), size: channelBytes(x) });
    return this.#combine(y, y, { factors: weights, terms: bias });
  }

  /** Squeeze and excitation, in place: each channel is scaled by a gate made from the means of all. */
  excite(x: Tensor, gateFloor: 0 | 1): Tensor {
    const mean = newTensor(1, 1, x.channels);
    this.#combine(mean, mean, { from: ZEROS });
    this.#combine(mean, x, { toStep: 0, f_gain: 1 / pixelsOf(x), terms: mean });
    const gate = this.layer(this.layer(mean));
    return this.#combine(x, x, { factors: gateFloor === 1 ? this.#combine(gate, gate, { terms: ONES }) : gate });
  }

  /** In place. */
  add(x: Tensor, other: Tensor): Tensor {
    return this.#combine(x, x, { terms: other, termStep: other.step });
  }

  /** Repeats each pixel of the smaller tensor over the larger, in place of what it holds or on top of it. */
  enlarge(small: Tensor, large: Tensor, how: 'replace' | 'add'): Tensor {
    const factor = large.width / small.width;
    const toStep = factor * large.step;
    for (let row = 0; row < large.height; row++) {
      for (let column = 0; column < factor; column++) {
        const [to, from] = [pixelAt(large, row, column), pixelAt(small, Math.floor(row / factor))];
        const sum = how === 'add' ? { terms: to, termStep: toStep } : {};
        this.#combine(large, small, { to, toStep, from, pixels: small.width, ...sum });
      }
    }
    return large;
  }

  /** The parts' channels side by side, at the size of the last. */
  join(...parts: Tensor[]): Tensor {
    const { height, width, channels } = parts.at(-1) ?? this.input;
    const y = newTensor(height, width, channels * parts.length);
    for (const [index, part] of parts.entries())
      this.enlarge(part, channelsOf(y, index * channels, channels), 'replace');
    return y;
  }

  /** The mean of all rows and of each two columns. */
  poolToLine(x: Tensor): Tensor {
    const y = newTensor(1, x.width >> 1, x.channels);
    for (let part = 0; part < 2 * x.height; part++) {
      const from = pixelAt(x, part >> 1, part & 1);
      const sum = part === 0 ? {} : { terms: y, termStep: y.step };
      this.#combine(y, x, { from, fromStep: 2 * x.step, pixels: y.width, f_gain: 1 / (2 * x.height), ...sum });
    }
    return y;
  }

  /** In place, over each pixel's channels. */
  softmax(x: Tensor, gain = 1): Tensor {
    this.#writer.call('softmax', { to: x, toStep: x.step, pixels: pixelsOf(x), size: channelBytes(x), f_gain: gain });
    return x;
  }

  #multiply(to: Tensor, from: Tensor, weights: Pointer, weightStep: number): Tensor {
    const shape = {
      pixels: from.width,
      rows: 1,
      rowStep: 0,
      run: channelBytes(from),
      size: wholePanels(to.channels) * FLOAT_BYTES,
    };
    const steps = { toStep: to.step, fromStep: from.step, weightStep, panelStep: PANEL_BYTES };
    this.#writer.call('dense', { to, from, weights, bias: ZEROS, ...shape, ...steps });
    return to;
  }

  /** Self-attention along one line, whose channels hold the queries, the keys and the values in turn. */
  attend(x: Tensor, heads: number): Tensor {
    const channels = x.channels / 3;
    const each = channels / heads;
    // A head writes whole panels, so the last needs room past its end.
    const y = newTensor(1, x.width, channels, channels + PANEL);
    for (let first = 0; first < channels; first += each) {
      const keys = newTensor(1, each, x.width);
      const from = channelsOf(x, channels + first, each);
      this.#writer.call('transpose', {
        to: keys,
        toStep: keys.step,
        from,
        fromStep: x.step,
        pixels: x.width,
        size: channelBytes(from),
      });
      const scores = this.#multiply(newTensor(1, x.width, x.width), channelsOf(x, first, each), keys, keys.step);
      const values = channelsOf(x, 2 * channels + first, each);
      this.#multiply(channelsOf(y, first, each), this.softmax(scores, each ** -0.5), values, x.step);
    }
    return y;
  }
}
