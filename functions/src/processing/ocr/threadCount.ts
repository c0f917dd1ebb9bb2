import { availableParallelism } from "node:os";

const MAX_THREAD_COUNT = 2;

export const THREAD_COUNT = Math.min(availableParallelism(), MAX_THREAD_COUNT);
