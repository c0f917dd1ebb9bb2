import { createDevFunctionServices } from "../../../dev/functions/createDevFunctionServices";

/** The services that the emulated functions use, for arranging state and calling handlers. */
export const functionServices = createDevFunctionServices();
