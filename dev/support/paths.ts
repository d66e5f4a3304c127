import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");
/** The output of `npm run build:server`. */
export const SERVER_BINARY_PATH = path.join(BUILD_DIRECTORY, "dearday");
