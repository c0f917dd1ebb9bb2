import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { InferenceSession, type Tensor } from "onnxruntime-node";

/** Reads `packageName/path/in/package`, which require.resolve refuses unless it is exported. */
export function readModelFile(modelPath: string): Promise<Uint8Array> {
  const installedPath = require.resolve
    .paths(modelPath)
    ?.map((directory) => path.join(directory, modelPath))
    .find(existsSync);
  if (!installedPath) throw new Error(`modelPath=${modelPath} is not installed`);
  return readFile(installedPath);
}

export function openModelSession(
  model: Uint8Array,
  threadCount: number,
): Promise<InferenceSession> {
  return InferenceSession.create(model, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Input lengths vary, so memory kept for reuse only adds to the peak.
    enableCpuMemArena: false,
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  });
}

export function getOutput(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`model has no output with name=${name}`);
  return tensor;
}

export function getOutputValues(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const { data, type } = getOutput(outputs, name);
  if (!(data instanceof Float32Array)) throw new Error(`output name=${name} has type=${type}`);
  return data;
}
