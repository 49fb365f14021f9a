import { type Layer, layersOf } from './layers.ts';
import { readOnnxNodes } from './onnx-file.ts';
import type { Operations } from './operations.ts';
import type { Tensor } from './tensor.ts';

// The wiring of PaddleOCR's PP-OCRv4 mobile models.

const ATTENTION_HEADS = 8;

/** The model's layers, changed to take one grey channel in place of three colours. */
export function greyLayers(model: Uint8Array): Layer[] {
  return layersOf(readOnnxNodes(model)).map((layer, index) => {
    const weight: Layer['weight'] = (out, tap) =>
      layer.weight(out, tap, 0) + layer.weight(out, tap, 1) + layer.weight(out, tap, 2);
    return index === 0 ? { ...layer, inputs: 1, weight } : layer;
  });
}

/** The layers with only the given classes left in the last. */
export function withClasses(layers: readonly Layer[], classes: readonly number[]): Layer[] {
  const pick = (values: Float32Array): Float32Array => Float32Array.from(classes, (index) => values[index] ?? 0);
  return layers.map((layer, index) => {
    if (index < layers.length - 1) return layer;
    const weight: Layer['weight'] = (out, tap, input) => layer.weight(classes[out] ?? 0, tap, input);
    return { ...layer, outputs: classes.length, weight, scale: pick(layer.scale), bias: pick(layer.bias) };
  });
}

function blocks(net: Operations, input: Tensor, count: number, excited = false): Tensor {
  let x = input;
  for (let block = 0; block < count; block++) {
    const filtered = net.layer(x);
    x = net.layer(excited ? net.excite(filtered, 0) : filtered);
  }
  return x;
}

/** PP-LCNetV3, with the results of its four stages. */
function backbone(net: Operations): [Tensor, Tensor, Tensor, Tensor] {
  const first = blocks(net, net.layer(net.input), 3);
  const second = blocks(net, first, 2);
  const third = blocks(net, second, 5);
  return [first, second, third, blocks(net, blocks(net, third, 2, true), 2)];
}

/** Gives the log odds of text. Each pixel of the result is a quarter of a 4 × 4 square, and holds that quarter's four. */
export function detector(net: Operations): Tensor {
  const coarseFirst = backbone(net)
    .map((stage) => net.layer(stage))
    .reverse()
    .map((stage) => net.excite(net.layer(stage), 1));
  coarseFirst.reduce((coarser, finer) => net.enlarge(coarser, finer, 'add'));
  const joined = net.join(...coarseFirst.map((level) => net.excite(net.layer(level), 1)));
  const quarters = net.layer(net.layer(joined));
  return net.layer({
    ...quarters,
    width: quarters.width * 4,
    channels: quarters.channels / 4,
    step: quarters.step / 4,
  });
}

/** Gives the chance of each class for every eighth column. */
export function recogniser(net: Operations): Tensor {
  const line = net.poolToLine(backbone(net)[3]);
  let x = net.swishLayer(net.swishLayer(line));
  for (let block = 0; block < 2; block++) {
    x = net.add(x, net.layer(net.attend(net.layer(net.layerNorm(x)), ATTENTION_HEADS)));
    x = net.add(x, net.layer(net.swishLayer(net.layerNorm(x))));
  }
  const joined = net.join(line, net.swishLayer(net.layerNorm(x)));
  return net.softmax(net.layer(net.swishLayer(net.swishLayer(joined))));
}
