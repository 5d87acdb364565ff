import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/controls/Row";
import { Text } from "../../components/controls/Text";
import { Badge } from "../../components/feedback/Badge";
import { Banner } from "../../components/feedback/Banner";
import { Section } from "../../components/layout/Section";
import { isActive } from "../../rules/product";
import { HOT_C } from "../../rules/weather";
import { loadHeatHistory } from "../../store/heatActions";
import { selectHeat } from "../../store/slices/heat.slice";
import { selectIsWarmPlace } from "../../store/slices/places.slice";
import { selectSettings } from "../../store/slices/settings.slice";
import { useStoredValue } from "../hooks/useStoredValue";
import { useTemperature } from "../hooks/useTemperature";

const FIRST_DAYS = 5;
const MORE_DAYS = 30;

const isHot = ({ tempC }) => tempC >= HOT_C;

export const HeatHistory = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { degrees } = useTemperature();
  const checkedAt = useSelector((state) => selectHeat(state).checkedAt);
  const query = useMemo(() => loadHeatHistory(product.id), [product.id]);
  const { value: days, failed, retry } = useStoredValue(query, checkedAt);
  const [shown, setShown] = useState(FIRST_DAYS);
  const isWatched = useSelector(
    (state) => selectSettings(state).heatCheck && isActive(product) && selectIsWarmPlace(state, product.storage)
  );
  if (failed)
    return (
      <Banner tone="bad" message={t("heat.history.failed")}>
        <Button kind="link" title={t("common.retry")} onPress={retry} />
      </Banner>
    );
  if (!days || (days.length === 0 && !isWatched)) return null;

  return (
    <Section small title={t("heat.history.title")}>
      <Text variant="small">
        {days.length === 0
          ? t("heat.history.empty", { place: product.storage })
          : t("heat.history.summary", {
              count: days.length,
              hot: days.filter(isHot).length,
              threshold: degrees(HOT_C),
              highest: degrees(Math.max(...days.map(({ tempC }) => tempC))),
            })}
      </Text>
      {days.slice(0, shown).map((entry) => (
        <Row
          key={entry.day}
          quiet
          title={format.day(entry.day)}
          subtitle={entry.place}
          end={
            isHot(entry) ? (
              <Badge tone="warn" title={t("heat.history.hotDay", { temperature: degrees(entry.tempC) })} />
            ) : (
              <Text variant="small">{degrees(entry.tempC)}</Text>
            )
          }
        />
      ))}
      {days.length > shown && (
        <Button kind="link" title={t("heat.history.more")} onPress={() => setShown(shown + MORE_DAYS)} />
      )}
      <Text variant="small" muted>
        {t("heat.history.unknown")}
      </Text>
    </Section>
  );
};
