import { execFile } from "node:child_process";
import { promisify } from "node:util";

import ffmpeg from "@ffmpeg-installer/ffmpeg";

/** Returns what ffmpeg wrote to `pipe:1`, and its log. */
export async function runFfmpeg(...argumentGroups: string[][]) {
  const { stdout, stderr } = await promisify(execFile)(
    ffmpeg.path,
    ["-nostdin", "-y", ...argumentGroups.flat()],
    { encoding: "buffer", maxBuffer: Infinity },
  );
  return { output: stdout, log: stderr.toString() };
}
