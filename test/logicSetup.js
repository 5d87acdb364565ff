import fc from "fast-check";

// One seed makes a failure repeatable; set SEED to try others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027), numRuns: 200 });
