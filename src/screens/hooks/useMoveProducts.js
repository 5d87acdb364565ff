import { useTranslation } from "react-i18next";
import { useAsk } from "../../components/feedback/Dialogs";
import { moveToPlace } from "../../store/placeActions";
import { MoveSheet } from "../storage/MoveSheet";
import { useHeatOffer } from "./useHeatOffer";
import { useUndoable } from "./useUndoable";

/** `move(ids)` asks for a place, moves the products there with Undo, and resolves whether it did. */
export const useMoveProducts = () => {
  const { t } = useTranslation();
  const ask = useAsk();
  const undoable = useUndoable();
  const offer = useHeatOffer();
  return async (ids) => {
    const place = await ask.custom(MoveSheet, { ids });
    if (!place) return false;
    // Before the move, so that the offer does not cover its Undo.
    await offer(place);
    return undoable(moveToPlace(ids, place), ({ count, name }) =>
      count > 0 ? t("heat.move.done", { count, name }) : t("heat.move.alreadyThere", { name })
    );
  };
};
