import { createFunctions } from "../../functions/src/createFunctions";
import { createDevFunctionServices } from "./createDevFunctionServices";

export = createFunctions(createDevFunctionServices());
