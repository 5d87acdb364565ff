import { runNodeTests } from "./nodeTests.js";

runNodeTests(["server", "test/sync", "test/formats"]);
