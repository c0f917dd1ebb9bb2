import { invariant } from "es-toolkit";
import type { onnx } from "onnx-proto";

import { GraphBuilder } from "./GraphBuilder";

const EMBEDDING_WEIGHT = "model.decoder.embed_tokens.weight_merged_0_quantized";

/** Adds layers that use the packaged decoder's weights, by module name: "layers.0.mlp.up_proj". */
export class DecoderGraphBuilder extends GraphBuilder {
  private readonly packagedNodes: onnx.INodeProto[];

  constructor({ graph }: onnx.IModelProto) {
    super(graph?.initializer ?? []);
    // The packaged graph is one If node, whose else branch has every layer.
    const branch = graph?.node?.[0]?.attribute?.find(({ name }) => name === "else_branch");
    this.packagedNodes = branch?.g?.node ?? [];
  }

  addEmbedding(tokenIds: string): string {
    const rows = this.addNode("Gather", [EMBEDDING_WEIGHT, tokenIds]);
    return this.addNode("DequantizeLinear", [rows, ...getQuantizationNames(EMBEDDING_WEIGHT)]);
  }

  /** The output projection shares the embedding's weights. */
  addLogits(input: string): string {
    const weight = this.addNode("Transpose", [EMBEDDING_WEIGHT]);
    return this.addNode("DynamicQuantizeMatMul", [
      input,
      weight,
      ...getQuantizationNames(EMBEDDING_WEIGHT),
    ]);
  }

  addLinear(moduleName: string, input: string): string {
    // A matrix is named only by a number, so it is found through the node that uses it.
    const nodeName = `/${moduleName.replace(/\.(?!\d)/g, "/")}/MatMul_quant`;
    const weight = this.packagedNodes.find(({ name }) => name?.endsWith(nodeName))?.input?.[1];
    invariant(weight, `packaged decoder has no weight for moduleName=${moduleName}`);
    return this.addNode("DynamicQuantizeMatMul", [input, weight, ...getQuantizationNames(weight)]);
  }

  addLinearWithBias(moduleName: string, input: string): string {
    return this.addNode("Add", [
      this.addLinear(moduleName, input),
      `model.decoder.${moduleName}.bias_merged_0`,
    ]);
  }

  addLayerNorm(moduleName: string, input: string): string {
    return this.addNode("LayerNormalization", [
      input,
      `model.decoder.${moduleName}.weight_merged_0`,
    ]);
  }
}

function getQuantizationNames(weight: string): string[] {
  return ["scale", "zero_point"].map((suffix) => weight.replace(/quantized$/, suffix));
}
