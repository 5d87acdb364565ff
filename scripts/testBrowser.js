import { runNodeTests } from "./nodeTests.js";
import { ensureInstalled, ensureWebBuild } from "./run.js";

ensureInstalled();
ensureWebBuild();
runNodeTests(["e2e"]);
