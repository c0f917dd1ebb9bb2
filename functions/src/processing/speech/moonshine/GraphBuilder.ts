import { onnx } from "onnx-proto";

const { INT, INTS } = onnx.AttributeProto.AttributeType;
const { DataType } = onnx.TensorProto;

const IR_VERSION = 8;
const RUNTIME_DOMAIN = "com.microsoft";
const RUNTIME_OPERATORS = ["DynamicQuantizeMatMul", "MultiHeadAttention", "RotaryEmbedding"];
const OPERATOR_SETS = [{ version: 17 }, { domain: RUNTIME_DOMAIN, version: 1 }];

type ElementType = "FLOAT" | "INT64";
type Attributes = Record<string, number | number[]>;

/** Assembles an ONNX model. Methods take and return the names of values. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly constants: onnx.ITensorProto[];

  /** Nodes can use `weights` by name. The model includes only those that are used. */
  constructor(weights: onnx.ITensorProto[]) {
    this.constants = [...weights];
  }

  addInput(name: string, elementType: ElementType = "FLOAT"): string {
    this.inputs.push(describeValue(name, elementType));
    return name;
  }

  addOutput(name: string, value: string): void {
    this.nodes.push({ opType: "Identity", input: [value], output: [name] });
    this.outputs.push(describeValue(name, "FLOAT"));
  }

  addConstant(elementType: ElementType, values: number[], dims = [values.length]): string {
    const name = `constant${this.constants.length}`;
    const data = elementType === "FLOAT" ? { floatData: values } : { int64Data: values };
    this.constants.push({ name, dims, dataType: DataType[elementType], ...data });
    return name;
  }

  /** Returns the operator's first result. `furtherResults` names the others. */
  addNode(
    opType: string,
    input: string[],
    attributes: Attributes = {},
    furtherResults: string[] = [],
  ): string {
    const result = `value${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: RUNTIME_OPERATORS.includes(opType) ? RUNTIME_DOMAIN : "",
      input,
      output: [result, ...furtherResults],
      attribute: Object.entries(attributes).map(([name, value]) =>
        Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
      ),
    });
    return result;
  }

  encodeModel(): Uint8Array {
    const { nodes: node, inputs: input, outputs: output } = this;
    const usedNames = new Set(node.flatMap((usingNode) => usingNode.input));
    const initializer = this.constants.filter(({ name }) => usedNames.has(name));
    const graph = { name: "main", node, input, output, initializer };
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: OPERATOR_SETS,
      graph,
    }).finish();
  }
}

function describeValue(name: string, elementType: ElementType): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType: DataType[elementType] } } };
}
