const MODEL_DIRECTORY = "@moonshine-ai/moonshine-js/dist/model/tiny/quantized";

export const ENCODER_PATH = `${MODEL_DIRECTORY}/encoder_model.onnx`;
export const DECODER_PATH = `${MODEL_DIRECTORY}/decoder_model_merged.onnx`;

export const LAYER_COUNT = 6;
export const HEAD_COUNT = 8;
export const HEAD_SIZE = 36;
/** The leading part of each head that rotary position embedding rotates. */
export const ROTARY_SIZE = 32;
export const ROTARY_BASE = 10_000;
export const MAX_TOKEN_COUNT = 194;

export const START_TOKEN_ID = 1;
export const END_TOKEN_ID = 2;
/** Ids from here to LOGIT_COUNT are reserved and have no text. */
export const VOCABULARY_SIZE = 32_000;
export const LOGIT_COUNT = 32_768;
