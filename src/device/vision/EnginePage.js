"use dom";

import { useEffect, useRef } from "react";
import { createEngine } from "./engine.js";

// A release build keeps the public folder beside this page; the development server has it at the root.
const PUBLIC_FOLDER = window.location.protocol === "file:" ? "./" : "/";

const runScript = (path) =>
  new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = PUBLIC_FOLDER + path;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${path}`));
    document.head.append(script);
  });

const perform = createEngine(runScript);

const EnginePage = ({ job, send }) => {
  // Props cross the bridge as fresh copies, so only a job's id tells whether it is new.
  const startedId = useRef(null);
  useEffect(() => {
    if (job.id === startedId.current) return;
    startedId.current = job.id;
    perform(job, send);
  }, [job, send]);
  return null;
};

// eslint-disable-next-line import/no-default-export -- a DOM component can have no other kind of export
export default EnginePage;
