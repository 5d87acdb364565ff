import { yupResolver } from "@hookform/resolvers/yup";
import { useRef, useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { FieldError } from "../../components/controls/FieldError";
import { Banner } from "../../components/feedback/Banner";
import { Column } from "../../components/layout/Column";
import { Header } from "../../components/layout/Header";
import { Page } from "../../components/layout/Page";
import { Scroller } from "../../components/layout/Scroller";
import { colors, radii, space } from "../../data/theme";
import { productFormSchema } from "../../rules/productForm";
import { saveForm } from "../../store/productFormActions";
import { selectToday } from "../../store/slices/app.slice";
import { selectPlaces } from "../../store/slices/places.slice";
import { useAttempt } from "../hooks/useAttempt";
import { ExtraFields } from "./ExtraFields";
import { IdentityFields } from "./IdentityFields";
import { OpeningFields } from "./OpeningFields";
import { PhotosField } from "./PhotosField";
import { PriceFields } from "./PriceFields";
import { ScanButton } from "./ScanButton";
import { Suggestions } from "./Suggestions";
import { TextEntry } from "./TextEntry";
import { useUnsavedWork } from "./useUnsavedWork";

const resolver = yupResolver(productFormSchema);

/** `opening` is what `openForm` gave. `onSaved(product, { another })` follows the commit. */
export const FormBody = ({ opening, title, focusOn, firstCredit, onSaved, onStartOver }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const today = useSelector(selectToday);
  const places = useSelector(selectPlaces);
  const [credit, setCredit] = useState(firstCredit);
  const [saving, setSaving] = useState(false);
  const photoWork = useRef(null);
  const { base, initial, draft } = opening;
  const form = useForm({ resolver, defaultValues: { ...initial, ...draft }, context: { today, stored: base } });
  const { errors } = form.formState;
  const finish = useUnsavedWork(opening, form);
  const wrongFields = Object.keys(errors).map((name) => t(`common.fields.${name}`));

  const submit = async (values, another) => {
    const { ok, value } = await attempt(saveForm(opening, values));
    if (ok) finish(() => onSaved(value, { another }));
    return ok;
  };

  // A saved form stays busy until it is gone, so a second tap cannot add the product twice.
  const save = async (another) => {
    setSaving(true);
    await photoWork.current;
    await form.handleSubmit(
      async (values) => setSaving(await submit(values, another)),
      () => setSaving(false)
    )();
  };

  const fillFromScan = ({ barcode, category, credit: source, ...found }) => {
    const values = form.getValues();
    form.setValue("barcode", barcode);
    for (const name of ["name", "brand"])
      if (found[name] && !values[name].trim()) form.setValue(name, found[name], { shouldValidate: true });
    if (category && !base.id && !values.type && values.category === initial.category)
      form.setValue("category", category);
    setCredit(source);
  };

  const footer = (
    <>
      <FieldError message={wrongFields.length > 0 && t("catalogue.form.check", { fields: wrongFields.join(", ") })} />
      <View style={styles.buttons}>
        {!base.id && (
          <Button
            compact
            kind="blush"
            title={t("catalogue.form.saveAnother")}
            disabled={saving}
            onPress={() => save(true)}
            style={styles.another}
          />
        )}
        <Button title={t("common.save")} disabled={saving} onPress={() => save(false)} style={styles.save} />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page footer={footer}>
        <Header flat title={title} right={<ScanButton onScanned={fillFromScan} />} />
        <Scroller>
          <View style={styles.blush}>
            <Column>
              <Controller
                name="photos"
                render={({ field }) => (
                  <PhotosField
                    value={field.value}
                    onChange={field.onChange}
                    onWork={(work) => {
                      photoWork.current = work;
                    }}
                  />
                )}
              />
            </Column>
          </View>
          <View style={styles.sheet}>
            <Column style={styles.fields}>
              {draft && (
                <Banner icon="history" message={t("catalogue.form.draft")}>
                  <Button
                    kind="link"
                    title={t("catalogue.form.startOver")}
                    onPress={() => onStartOver(form.getValues("photos"))}
                  />
                </Banner>
              )}
              {!!credit && <Banner icon="barcode" message={credit} />}
              <IdentityFields focusOn={focusOn} />
              <PriceFields />
              <TextEntry name="storage" autoCapitalize="sentences" />
              <Suggestions name="storage" options={places} keepAfterChoice />
              <OpeningFields />
              <ExtraFields />
            </Column>
          </View>
        </Scroller>
      </Page>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  blush: { paddingBottom: radii.sheet + space.lg, backgroundColor: colors.blush },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  fields: { gap: space.md, paddingVertical: space.xl },
  buttons: { flexDirection: "row", gap: space.sm },
  another: { flex: 3 },
  save: { flex: 2 },
});
