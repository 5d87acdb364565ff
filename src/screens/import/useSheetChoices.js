import { useState } from "react";

const NO_ANSWERS = {};
const NO_ROWS = new Set();

/** The chosen file and all that the user has said about it. It outlives the preview, so Undo returns to it as it was. */
export const useSheetChoices = () => {
  const [state, setState] = useState({ file: null });
  const change = (toChanges) => setState((current) => ({ ...current, ...toChanges(current) }));
  const open = (file, table = file?.tables[0]) => setState({ file, table, answers: NO_ANSWERS, unticked: NO_ROWS });

  return {
    ...state,
    open,
    answer: (more) => change(({ answers }) => ({ answers: { ...answers, ...more } })),
    untick: (rows) => change(() => ({ unticked: new Set(rows) })),
    toggle: (row) =>
      change(({ unticked }) => {
        const next = new Set(unticked);
        if (!next.delete(row)) next.add(row);
        return { unticked: next };
      }),
  };
};
