import { createServer } from "node:http";

import sirv from "sirv";

import { LOOPBACK_HOST, STATIC_PREVIEW_PORT } from "../addresses";

createServer(sirv("dev/build", { single: true })).listen(STATIC_PREVIEW_PORT, LOOPBACK_HOST);
