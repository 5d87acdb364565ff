import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { Choices } from "../../components/controls/Choices";
import { Text } from "../../components/controls/Text";
import { useAsk } from "../../components/feedback/Dialogs";
import { Section } from "../../components/layout/Section";
import { SideBySide } from "../../components/layout/SideBySide";
import { placeIcon } from "../../data/placeIcons";
import { PLACE_KINDS, placeNameProblem } from "../../rules/places";
import { renamePlace, setPlaceKind } from "../../store/placeActions";
import { selectPlaces } from "../../store/slices/places.slice";
import { nameKey } from "../../utils/text";
import { useAttempt } from "../hooks/useAttempt";
import { useHeatOffer } from "../hooks/useHeatOffer";
import { useUndoable } from "../hooks/useUndoable";

/** Renames a place, merges it, or corrects its kind. `onRename(name)` is called just before it takes a new name. */
export const PlaceEditor = ({ place, onRename }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const offer = useHeatOffer();
  const others = useSelector(selectPlaces).filter(({ key }) => key !== place.key);

  const renameTo = (name, message) => {
    onRename(name);
    return undoable(renamePlace(place.name, name), (result) => t(message, { name: result.name }));
  };

  const rename = async () => {
    const name = await ask.prompt({
      title: t("heat.place.renameTitle"),
      label: t("heat.place.name"),
      value: place.name,
      validate: placeNameProblem,
    });
    if (!name || name === place.name) return;
    const twin = others.find(({ key }) => key === nameKey(name));
    if (!twin) return renameTo(name, "heat.place.renamed");
    const agreed = await ask.confirm({
      title: t("heat.place.mergeTitle", { name: twin.name }),
      message: t("heat.place.mergeMessage", { name: twin.name, from: place.name }),
      confirm: t("heat.place.merge"),
    });
    if (agreed) await renameTo(twin.name, "heat.place.merged");
  };

  const merge = async () => {
    const name = await ask.choose({
      title: t("heat.place.mergeInto", { name: place.name }),
      options: others.map((other) => ({
        value: other.name,
        title: other.name,
        icon: placeIcon(other),
        subtitle: t("common.products", { count: other.products.length }),
      })),
    });
    if (name) await renameTo(name, "heat.place.merged");
  };

  const correct = async (kind) => {
    if (kind !== place.kind && (await attempt(setPlaceKind(place.name, kind))).ok) await offer(place.name);
  };

  return (
    <>
      <SideBySide>
        <Button compact kind="blush" icon="pencil-outline" title={t("heat.place.rename")} onPress={rename} />
        {others.length > 0 && (
          <Button compact kind="blush" icon="call-merge" title={t("heat.place.merge")} onPress={merge} />
        )}
      </SideBySide>
      <Section small title={t("heat.place.kind")}>
        <Choices
          fill
          label={t("heat.place.kind")}
          options={PLACE_KINDS.map((kind) => ({ value: kind, title: t(`heat.kinds.${kind}`) }))}
          value={place.kind}
          onChange={correct}
        />
        <Text variant="small" muted>
          {t("heat.place.kindHelp")}
        </Text>
      </Section>
    </>
  );
};
