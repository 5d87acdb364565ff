import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { IconButton } from "../components/controls/IconButton";
import { Row } from "../components/controls/Row";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { Readout } from "../components/storage/Readout";
import { placeIcon } from "../data/placeIcons";
import { adviceFor } from "../rules/heat";
import { canGetWarm } from "../rules/places";
import { HOT_C } from "../rules/weather";
import { selectWarmPlaces } from "../store/slices/heat.slice";
import { selectPlaces, selectUnplacedProducts } from "../store/slices/places.slice";
import { useTemperature } from "./hooks/useTemperature";
import { useWeather } from "./hooks/useWeather";
import { NearbyReading } from "./storage/NearbyReading";
import { NoReading } from "./storage/NoReading";
import { useTypedTemperature } from "./storage/useTypedTemperature";
import { WarmPlaceCard } from "./storage/WarmPlaceCard";

export const Storage = ({ navigation }) => {
  const { t } = useTranslation();
  const { degrees } = useTemperature();
  const { reading: nearby, now } = useWeather();
  const { typed, type, clear } = useTypedTemperature();
  const places = useSelector(selectPlaces);
  const warmPlaces = useSelector(selectWarmPlaces);
  const unplaced = useSelector(selectUnplacedProducts);
  const list = useRef(null);
  const reading = typed ?? nearby;

  const entries = useMemo(
    () => [
      ...warmPlaces.map((place) => ({ place, advice: adviceFor(place, reading) })),
      ...places.filter((place) => !canGetWarm(place)).map((place) => ({ place })),
      ...(unplaced.length > 0 ? [{ place: { key: "", products: unplaced } }] : []),
    ],
    [warmPlaces, places, unplaced, reading]
  );

  const renderEntry = ({ item: { place, advice } }) => {
    const open = () => navigation.navigate("Place", { name: place.name });
    if (advice) return <WarmPlaceCard place={place} advice={advice} onOpen={open} />;
    return (
      <Row
        icon={place.name ? placeIcon(place) : "map-marker-question-outline"}
        title={place.name ?? t("heat.storage.unplaced")}
        subtitle={t("common.products", { count: place.products.length })}
        quiet={!place.name}
        onPress={open}
      />
    );
  };

  const top = typed ? (
    <Readout
      temperature={degrees(typed.tempC)}
      lines={[
        t("heat.byHand.typed"),
        warmPlaces.length === 0
          ? t("heat.byHand.noWarmPlace")
          : typed.tempC < HOT_C && t("heat.byHand.belowThreshold", { threshold: degrees(HOT_C) }),
      ]}
    />
  ) : (
    nearby && <NearbyReading reading={nearby} now={now} />
  );

  const notes = [
    reading && t("heat.storage.caveat"),
    entries.some(({ advice }) => advice?.cabinC != null) && t("heat.card.cabinSource"),
  ].filter(Boolean);

  return (
    <Screen
      title={t("common.menu.to.Storage")}
      right={typed && <IconButton icon="close" label={t("heat.byHand.clear")} onPress={clear} />}
      top={top}
      scroll={false}
    >
      <List
        ref={list}
        data={entries}
        keyExtractor={({ place }) => `place ${place.key}`}
        getItemType={({ advice }) => (advice ? "card" : "row")}
        renderItem={renderEntry}
        header={!reading && <NoReading />}
        empty={
          <EmptyState
            icon="dresser-outline"
            title={t("heat.storage.emptyTitle")}
            message={t("heat.storage.emptyMessage")}
          />
        }
        footer={
          <>
            <Button
              kind="link"
              title={t("heat.byHand.open")}
              onPress={async () => (await type()) && list.current?.scrollToTop()}
            />
            {notes.map((note) => (
              <Text key={note} variant="caption" muted centered>
                {note}
              </Text>
            ))}
          </>
        }
      />
    </Screen>
  );
};
