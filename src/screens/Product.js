import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { Button } from "../components/controls/Button";
import { Choices } from "../components/controls/Choices";
import { Column } from "../components/layout/Column";
import { Page } from "../components/layout/Page";
import { Gallery } from "../components/photos/Gallery";
import { colors, radii, sizes, space } from "../data/theme";
import { selectPhotos } from "../store/slices/photos.slice";
import { selectProduct } from "../store/slices/products.slice";
import { useLogUse } from "./hooks/useLogUse";
import { useProductActions } from "./hooks/useProductActions";
import { AboutTab } from "./product/AboutTab";
import { HeatHint } from "./product/HeatHint";
import { MissingProduct } from "./product/MissingProduct";
import { RecallWarning } from "./product/RecallWarning";
import { SafetyTab } from "./product/SafetyTab";
import { Summary } from "./product/Summary";
import { SyncConflict } from "./product/SyncConflict";
import { TopButtons } from "./product/TopButtons";
import { UsesTab } from "./product/UsesTab";

const TABS = { about: AboutTab, uses: UsesTab, safety: SafetyTab };

// The share of the screen's height that the picture takes.
const PICTURE_SHARE = { photo: 0.27, drawing: 0.2 };

export const Product = ({ route: { params } }) => {
  const { t } = useTranslation();
  const logUse = useLogUse();
  const { unarchive } = useProductActions();
  const product = useSelector((state) => selectProduct(state, params.id));
  const photos = useSelector((state) => selectPhotos(state, params.id));
  const [tab, setTab] = useState(Object.keys(TABS).includes(params.tab) ? params.tab : "about");
  const [scrolledAway, setScrolledAway] = useState(false);
  const { top } = useSafeAreaInsets();
  const pictureHeight = Math.round(
    useWindowDimensions().height * PICTURE_SHARE[photos.length > 0 ? "photo" : "drawing"]
  );
  if (!product || product.deletedAt) return <MissingProduct />;

  const Tab = TABS[tab];
  const followScroll = ({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > pictureHeight - sizes.target);
  return (
    <Page
      footer={
        product.status === "archived" ? (
          <Button title={t("common.restore")} onPress={() => unarchive([product.id])} />
        ) : (
          <Button title={t("catalogue.detail.logUse")} onPress={() => logUse(product.id)} />
        )
      }
    >
      <TopButtons product={product} scrolledAway={scrolledAway} />
      <ScrollView scrollEventThrottle={50} onScroll={followScroll}>
        <View style={[styles.picture, { paddingTop: top + space.md }]}>
          <Gallery product={product} photos={photos} height={pictureHeight} />
        </View>
        <View style={styles.sheet}>
          <Column style={styles.content}>
            <Summary product={product} />
            <SyncConflict product={product} />
            <HeatHint product={product} />
            {tab !== "safety" && <RecallWarning product={product} onPress={() => setTab("safety")} />}
            <Choices
              tabs
              options={Object.keys(TABS).map((value) => ({ value, title: t(`catalogue.detail.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <Tab product={product} />
          </Column>
        </View>
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  picture: { paddingBottom: radii.sheet + space.md, backgroundColor: colors.blush },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { gap: space.md, paddingTop: space.xl, paddingBottom: space.xl },
});
