import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { Choices } from "../../components/controls/Choices";
import { DateField } from "../../components/controls/DateField";
import { SideBySide } from "../../components/layout/SideBySide";
import { PRODUCT_TYPES } from "../../data/categories";
import { paoEnd } from "../../rules/useBy";
import { selectToday } from "../../store/slices/app.slice";
import { isDay } from "../../utils/days";
import { TextEntry } from "./TextEntry";
import { useFormField } from "./useFormField";

const COMMON_PAOS = [3, 6, 12, 18, 24, 36];

export const OpeningFields = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useSelector(selectToday);
  const type = useWatch({ name: "type" });
  const { props: status } = useFormField("status");
  const { props: purchased } = useFormField("purchaseDate");
  const { props: opened } = useFormField("openedAt");
  const { props: pao } = useFormField("paoMonths");
  const { props: ownUseBy } = useFormField("useByOverride");
  const [settingUseBy, setSettingUseBy] = useState(!!ownUseBy.value);
  const archived = status.value === "archived";
  const typicalPao = PRODUCT_TYPES[type]?.pao;
  const estimate =
    isDay(opened.value) && /^\d\d?$/.test(pao.value) && paoEnd({ openedAt: opened.value, paoMonths: +pao.value });

  const chooseStatus = (chosen) => {
    status.onChange(chosen);
    opened.onChange(chosen === "opened" ? (opened.value ?? today) : null);
  };

  const setOpened = (day) => {
    opened.onChange(day);
    if (day && !archived) status.onChange("opened");
  };

  return (
    <>
      {!archived && (
        <Choices
          fill
          label={status.label}
          options={["unopened", "opened"].map((value) => ({ value, title: t(`common.statuses.${value}`) }))}
          value={status.value}
          onChange={chooseStatus}
        />
      )}
      <SideBySide min={165}>
        <DateField {...purchased} max={today} />
        <DateField {...opened} max={today} onChange={setOpened} />
      </SideBySide>
      <ChipRow scroll>
        <Chip
          title={t("catalogue.form.boughtToday")}
          selected={purchased.value === today}
          onPress={() => purchased.onChange(today)}
        />
        <Chip
          title={t("catalogue.form.openedToday")}
          selected={opened.value === today}
          onPress={() => setOpened(today)}
        />
      </ChipRow>
      <TextEntry
        name="paoMonths"
        inputMode="numeric"
        hint={estimate ? t("catalogue.form.estimate", { day: format.day(estimate) }) : t("catalogue.form.paoHint")}
      />
      <ChipRow scroll>
        {typicalPao && (
          <Chip
            icon="lightbulb-outline"
            title={t("catalogue.form.suggestedPao", { months: typicalPao })}
            selected={+pao.value === typicalPao}
            onPress={() => pao.onChange(String(typicalPao))}
          />
        )}
        {COMMON_PAOS.filter((months) => months !== typicalPao).map((months) => (
          <Chip
            key={months}
            title={`${months}M`}
            selected={+pao.value === months}
            onPress={() => pao.onChange(String(months))}
          />
        ))}
      </ChipRow>
      {settingUseBy ? (
        <DateField {...ownUseBy} hint={t("catalogue.form.ownUseByHint")} />
      ) : (
        <Button
          kind="link"
          title={t("catalogue.form.ownUseBy")}
          onPress={() => setSettingUseBy(true)}
          style={styles.link}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start" },
});
