import { range } from "es-toolkit";
import { onnx } from "onnx-proto";

import { DecoderGraphBuilder } from "./DecoderGraphBuilder";
import {
  HEAD_COUNT,
  HEAD_SIZE,
  LAYER_COUNT,
  MAX_TOKEN_COUNT,
  ROTARY_BASE,
  ROTARY_SIZE,
} from "./modelProperties";

const LAYER_NAMES = range(LAYER_COUNT).map((layerIndex) => `layers.${layerIndex}`);
const ATTENTION_ATTRIBUTES = { num_heads: HEAD_COUNT };

type DecoderModels = {
  /** Maps `encodedAudio` to the cross-attention keys and values, once for each utterance. */
  audioModel: Uint8Array;
  /** Maps one token of each hypothesis to `logits`, and each input `past.X` to `present.X`. */
  stepModel: Uint8Array;
};

/**
 * Rebuilds Moonshine's decoder around its packaged weights. The packaged graph runs 1,100 nodes,
 * dequantises the vocabulary and copies the audio's keys for each token of each hypothesis, which
 * is too slow for beam search. Here attention is fused, and hypotheses share the audio's keys.
 */
export function buildDecoderModels(packagedModelBytes: Uint8Array): DecoderModels {
  const packagedModel = onnx.ModelProto.decode(packagedModelBytes);
  return {
    audioModel: buildAudioModel(new DecoderGraphBuilder(packagedModel)),
    stepModel: buildStepModel(new DecoderGraphBuilder(packagedModel)),
  };
}

function buildAudioModel(graph: DecoderGraphBuilder): Uint8Array {
  const encodedAudio = graph.addInput("encodedAudio");
  const headShape = graph.addConstant("INT64", [1, -1, HEAD_COUNT, HEAD_SIZE]);
  for (const name of LAYER_NAMES.flatMap(getAudioProjectionNames)) {
    const heads = graph.addNode("Reshape", [graph.addLinear(name, encodedAudio), headShape]);
    graph.addOutput(name, graph.addNode("Transpose", [heads], { perm: [0, 2, 1, 3] }));
  }
  return graph.encodeModel();
}

/** The hidden state has the shape [hypothesis, 1, feature]. */
function buildStepModel(graph: DecoderGraphBuilder): Uint8Array {
  const addRotation = createRotation(graph);
  const parentIndexes = graph.addInput("parentIndexes", "INT64");
  let state = graph.addEmbedding(graph.addInput("tokenIds", "INT64"));
  function addResidual(normName: string, addBlock: (input: string) => string): void {
    state = graph.addNode("Add", [state, addBlock(graph.addLayerNorm(normName, state))]);
  }
  for (const layer of LAYER_NAMES) {
    addResidual(`${layer}.input_layernorm`, (input) =>
      addSelfAttention(graph, layer, input, { addRotation, parentIndexes }),
    );
    addResidual(`${layer}.post_attention_layernorm`, (input) =>
      addCrossAttention(graph, layer, input),
    );
    addResidual(`${layer}.final_layernorm`, (input) => addFeedForward(graph, layer, input));
  }
  graph.addOutput("logits", graph.addLogits(graph.addLayerNorm("norm", state)));
  return graph.encodeModel();
}

/** Returns a function that applies rotary position embedding for the input `position`. */
function createRotation(graph: DecoderGraphBuilder): (input: string) => string {
  const position = graph.addInput("position", "INT64");
  const frequencies = range(0, ROTARY_SIZE, 2).map(
    (index) => ROTARY_BASE ** (-index / ROTARY_SIZE),
  );
  const angles = range(MAX_TOKEN_COUNT).flatMap((tokenIndex) =>
    frequencies.map((frequency) => tokenIndex * frequency),
  );
  const tables = [Math.cos, Math.sin].map((evaluate) =>
    graph.addConstant("FLOAT", angles.map(evaluate), [MAX_TOKEN_COUNT, frequencies.length]),
  );
  const attributes = { ...ATTENTION_ATTRIBUTES, interleaved: 1, rotary_embedding_dim: ROTARY_SIZE };
  return (input) => graph.addNode("RotaryEmbedding", [input, position, ...tables], attributes);
}

function addSelfAttention(
  graph: DecoderGraphBuilder,
  layer: string,
  input: string,
  { addRotation, parentIndexes }: { addRotation: (input: string) => string; parentIndexes: string },
): string {
  const query = addRotation(graph.addLinear(`${layer}.self_attn.q_proj`, input));
  const key = addRotation(graph.addLinear(`${layer}.self_attn.k_proj`, input));
  const value = graph.addLinear(`${layer}.self_attn.v_proj`, input);
  const cacheNames = [`${layer}.keys`, `${layer}.values`];
  const past = cacheNames.map((name) =>
    graph.addNode("Gather", [graph.addInput(`past.${name}`), parentIndexes]),
  );
  // The empty names omit the operator's bias and mask inputs.
  const inputs = [query, key, value, "", "", "", ...past];
  const attention = graph.addNode("MultiHeadAttention", inputs, ATTENTION_ATTRIBUTES, cacheNames);
  for (const name of cacheNames) graph.addOutput(`present.${name}`, name);
  return graph.addLinear(`${layer}.self_attn.dense`, attention);
}

/** The hypotheses attend as one sequence of queries, so that they share the keys and values. */
function addCrossAttention(graph: DecoderGraphBuilder, layer: string, input: string): string {
  const swapAxes = (value: string): string =>
    graph.addNode("Transpose", [value], { perm: [1, 0, 2] });
  const query = swapAxes(graph.addLinear(`${layer}.encoder_attn.q_proj`, input));
  const keysAndValues = getAudioProjectionNames(layer).map((name) => graph.addInput(name));
  const attention = graph.addNode(
    "MultiHeadAttention",
    [query, ...keysAndValues],
    ATTENTION_ATTRIBUTES,
  );
  return graph.addLinear(`${layer}.encoder_attn.dense`, swapAxes(attention));
}

/** SwiGLU: the second half of the projection gates the first. */
function addFeedForward(graph: DecoderGraphBuilder, layer: string, input: string): string {
  const gate = `${layer}.gate`;
  const projection = graph.addLinearWithBias(`${layer}.mlp.up_proj`, input);
  const features = graph.addNode("Split", [projection], { axis: 2 }, [gate]);
  const activation = graph.addNode("Mul", [gate, graph.addNode("Sigmoid", [gate])]);
  return graph.addLinearWithBias(
    `${layer}.mlp.down_proj`,
    graph.addNode("Mul", [features, activation]),
  );
}

function getAudioProjectionNames(layer: string): string[] {
  return [`${layer}.encoder_attn.k_proj`, `${layer}.encoder_attn.v_proj`];
}
