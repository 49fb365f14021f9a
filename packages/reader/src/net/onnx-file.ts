import { PbfReader } from 'pbf';

export interface Constant {
  readonly dims: number[];
  values: Float32Array;
}

export interface OnnxNode {
  operator: string;
  /** Those of its inputs that are constants. */
  readonly constants: Constant[];
  readonly attributes: Map<string, Attribute>;
}

interface Attribute {
  name: string;
  float: number;
  readonly integers: number[];
  tensor?: Constant;
}

const FLOAT = 1;

// The numbers are the fields' tags in onnx.proto.

function readTensor(pbf: PbfReader): Constant {
  const tensor: Constant = { dims: [], values: new Float32Array() };
  let type = 0;
  pbf.readMessage((tag) => {
    if (tag === 1) pbf.readPackedVarint(tensor.dims);
    else if (tag === 2) type = pbf.readVarint();
    else if (tag === 4) tensor.values = Float32Array.from(pbf.readPackedFloat());
    else if (tag === 9 && type === FLOAT) tensor.values = new Float32Array(new Uint8Array(pbf.readBytes()).buffer);
  }, undefined);
  return tensor;
}

function readAttribute(pbf: PbfReader): Attribute {
  const attribute: Attribute = { name: '', float: 0, integers: [] };
  pbf.readMessage((tag) => {
    if (tag === 1) attribute.name = pbf.readString();
    else if (tag === 2) attribute.float = pbf.readFloat();
    else if (tag === 3 || tag === 8) pbf.readPackedVarint(attribute.integers, true);
    else if (tag === 5) attribute.tensor = readTensor(pbf);
  }, undefined);
  return attribute;
}

/** The operations of an ONNX model in order, for one that keeps its weights in Constant nodes as Paddle's do. */
export function readOnnxNodes(bytes: Uint8Array): OnnxNode[] {
  const pbf = new PbfReader(bytes);
  const constants = new Map<string, Constant>();
  const nodes: OnnxNode[] = [];

  function readNode(): void {
    const node: OnnxNode = { operator: '', constants: [], attributes: new Map() };
    let output = '';
    pbf.readMessage((tag) => {
      if (tag === 1) {
        const constant = constants.get(pbf.readString());
        if (constant) node.constants.push(constant);
      } else if (tag === 2) output = pbf.readString();
      else if (tag === 4) node.operator = pbf.readString();
      else if (tag === 5) {
        const attribute = readAttribute(pbf);
        node.attributes.set(attribute.name, attribute);
      }
    }, undefined);
    const value = node.operator === 'Constant' ? node.attributes.get('value')?.tensor : undefined;
    if (value) constants.set(output, value);
    else nodes.push(node);
  }

  pbf.readFields((tag) => tag === 7 && pbf.readMessage((field) => field === 1 && readNode(), undefined), undefined);
  return nodes;
}
