import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { useErrorText } from "../../components/app/useErrorText";
import { Button } from "../../components/controls/Button";
import { Choices } from "../../components/controls/Choices";
import { Field } from "../../components/controls/Field";
import { FieldError } from "../../components/controls/FieldError";
import { Text } from "../../components/controls/Text";
import { Sheet } from "../../components/feedback/Sheet";
import { Swatch } from "../../components/photos/Swatch";
import { ColorMixer } from "../../components/shades/ColorMixer";
import { PhotoDropper } from "../../components/shades/PhotoDropper";
import { sizes, space } from "../../data/theme";
import { readHexColor } from "../../rules/shades";
import { readPhotoColor } from "../../store/photoActions";

/** Answers a colour, null to clear it, or undefined when closed. */
export const ShadeColorDialog = ({ value, photos, onAnswer }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const [tab, setTab] = useState(photos.length > 0 ? "photo" : "mixer");
  const [code, setCode] = useState(value ?? "");
  const [isCodeWrong, setCodeWrong] = useState(false);
  const [photoProblem, setPhotoProblem] = useState(null);
  const color = readHexColor(code);

  const enter = (text) => {
    setCode(text);
    setCodeWrong(false);
    setPhotoProblem(null);
  };

  const pickFromPhoto = (photo, point) =>
    dispatch(readPhotoColor(photo, point)).then(
      (picked) => (picked ? enter(picked) : setPhotoProblem({ key: "shades.seeThrough" })),
      setPhotoProblem
    );

  const accept = () => (color ? onAnswer(color) : setCodeWrong(true));

  return (
    <Sheet
      title={t("shades.colorTitle")}
      onClose={() => onAnswer(undefined)}
      footer={
        <>
          <Button title={t("shades.useColor")} disabled={!code} onPress={accept} />
          {!!value && <Button kind="link" title={t("shades.clearColor")} onPress={() => onAnswer(null)} />}
        </>
      }
    >
      {photos.length > 0 && (
        <Choices
          tabs
          label={t("shades.colorTitle")}
          value={tab}
          onChange={setTab}
          options={[
            { value: "photo", title: t("shades.fromPhoto") },
            { value: "mixer", title: t("shades.fromMixer") },
          ]}
        />
      )}
      {tab === "photo" ? (
        <>
          <Text variant="small" muted>
            {t("shades.photoHint")}
          </Text>
          <PhotoDropper photos={photos} color={color} onPick={pickFromPhoto} />
          <FieldError message={errorText(photoProblem)} />
        </>
      ) : (
        <ColorMixer value={color} onChange={enter} />
      )}
      <Field
        label={t("shades.code")}
        value={code}
        onChangeText={enter}
        onSubmitEditing={accept}
        error={isCodeWrong ? t("shades.badCode") : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<Swatch color={color} size={sizes.target - space.sm} style={styles.preview} />}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: { marginRight: space.sm },
});
