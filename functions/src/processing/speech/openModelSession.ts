import { existsSync } from "node:fs";
import path from "node:path";

import { InferenceSession, type Tensor } from "onnxruntime-node";

/** Opens an ONNX file inside an installed package, given as `packageName/path/in/package`. */
export function openModelSession(
  modelPath: string,
  threadCount: number,
): Promise<InferenceSession> {
  // require.resolve refuses files that a package's "exports" field does not list.
  const installedPath = require.resolve
    .paths(modelPath)
    ?.map((directory) => path.join(directory, modelPath))
    .find(existsSync);
  if (!installedPath) throw new Error(`modelPath=${modelPath} is not installed`);
  return InferenceSession.create(installedPath, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Input lengths vary, so memory kept for reuse only adds to the peak.
    enableCpuMemArena: false,
    enableMemPattern: false,
    extra: {
      session: {
        // Lets constant folding dequantise weights once, at load, instead of on every run.
        disable_quant_qdq: "1",
        intra_op: { allow_spinning: "0" },
      },
    },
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
