import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { FieldError } from "../../components/controls/FieldError";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { textScale } from "../../components/controls/textScale";
import { useAsk } from "../../components/feedback/Dialogs";
import { PhotoStrip } from "../../components/photos/PhotoStrip";
import { colors, radii, sizes, space } from "../../data/theme";
import { MAX_PHOTOS } from "../../rules/photos";
import { CutOutButton } from "./CutOutButton";
import { usePhotoEdits } from "./usePhotoEdits";

const NONE = [];

const placesFor = (index, total) =>
  [
    index > 0 && { value: 0, icon: "star-outline", words: "photos.makeCover" },
    index > 1 && { value: index - 1, icon: "arrow-left", words: "photos.moveLeft" },
    index < total - 1 && { value: index + 1, icon: "arrow-right", words: "photos.moveRight" },
  ].filter(Boolean);

/** The strip of photos at the top of the form, with the tools for the one that is selected. */
export const PhotosField = ({ value, onChange, onWork }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const errorText = useErrorText();
  const { width } = useWindowDimensions();
  const photos = value ?? NONE;
  const edits = usePhotoEdits({ value: photos, onChange, onWork });
  const [wanted, setWanted] = useState(0);
  const [removed, setRemoved] = useState(null);

  const total = photos.length;
  const index = Math.min(wanted, total - 1);
  const selected = photos[index];
  const hasRoom = total < MAX_PHOTOS && edits.arriving === 0;
  const tiles = Math.min(MAX_PHOTOS, total + Math.max(1, edits.arriving));
  const size = Math.min(sizes.thumb, Math.floor((width - 2 * space.gutter - (tiles - 1) * space.sm) / tiles));
  const square = { width: size, height: size };

  const add = async () => {
    const from = await ask.choose({
      title: t("photos.add"),
      options: [
        { value: "library", icon: "image-multiple-outline", title: t("photos.fromLibrary") },
        { value: "camera", icon: "camera-outline", title: t("photos.fromCamera") },
      ],
    });
    if (from && (await edits.add(from))?.length) {
      setWanted(total);
      setRemoved(null);
    }
  };

  const move = (photo, to) => {
    edits.move(photo, to);
    setWanted(to);
  };

  const arrange = async () => {
    const options = placesFor(index, total).map(({ words, ...place }) => ({ ...place, title: t(words) }));
    const to = await ask.choose({ title: t("photos.arrange"), message: t("photos.arrangeHint"), options });
    if (to !== undefined) move(selected, to);
  };

  const remove = () => {
    edits.remove(selected);
    setRemoved({ photo: selected, index, leaving: photos.length - 1 });
  };

  const undoRemoval = () => {
    edits.putBack(removed.photo, removed.index);
    setWanted(removed.index);
    setRemoved(null);
  };

  return (
    <View style={styles.field}>
      <View style={styles.wrapping}>
        <View style={styles.tiles}>
          {total > 0 && (
            <PhotoStrip photos={photos} size={size} selectedIndex={index} onSelect={setWanted} onMove={move} />
          )}
          {Array.from({ length: edits.arriving }, (_, at) => (
            <View key={at} style={[styles.arriving, square]}>
              <ActivityIndicator aria-label={t("photos.adding")} color={colors.accent} />
            </View>
          ))}
          {hasRoom && (
            <IconButton icon="camera-plus-outline" label={t("photos.add")} onPress={add} style={[styles.add, square]} />
          )}
        </View>
        {selected ? (
          <View style={[styles.wrapping, styles.beside]}>
            <CutOutButton photo={selected} onChange={(photo) => edits.replace(selected, photo)} />
            <View style={styles.tools}>
              <IconButton icon="rotate-right" label={t("photos.rotate")} onPress={() => edits.rotate(index)} />
              {total > 1 && <IconButton icon="swap-horizontal" label={t("photos.arrange")} onPress={arrange} />}
              <IconButton icon="trash-can-outline" label={t("photos.remove")} onPress={remove} />
            </View>
          </View>
        ) : (
          edits.arriving === 0 && (
            <Text variant="small" style={styles.beside}>
              {t("photos.hint", { max: MAX_PHOTOS })}
            </Text>
          )
        )}
      </View>
      {hasRoom && removed?.leaving === total && (
        <View aria-live="polite" style={styles.wrapping}>
          <Text variant="small">{t("photos.removed")}</Text>
          <Button kind="link" title={t("common.undo")} onPress={undoRemoval} />
        </View>
      )}
      <FieldError message={errorText(edits.problem)} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  tiles: { flexDirection: "row", gap: space.sm },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale, justifyContent: "space-between", columnGap: 0 },
  tools: { flexDirection: "row" },
  arriving: { alignItems: "center", justifyContent: "center", borderRadius: radii.card, backgroundColor: colors.page },
  add: { borderRadius: radii.card, borderWidth: 1, borderStyle: "dashed", borderColor: colors.ink },
});
