import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { IconButton } from "../../components/controls/IconButton";
import { SEARCH_HEIGHT, SearchBox } from "../../components/controls/SearchBox";
import { Text } from "../../components/controls/Text";
import { textScale } from "../../components/controls/textScale";
import { BlushTop } from "../../components/layout/BlushTop";
import { colors, radii, space } from "../../data/theme";
import { countFilters } from "../../rules/filters";
import { selectFilters } from "../../store/slices/browse.slice";
import { selectUnseenNoticeCount } from "../../store/slices/notices.slice";

const LARGE_TEXT = 1.4;

/** `actions` take the menu button's place while products are being selected. */
export const CollectionTop = ({ title, subtitle, actions, query, onQuery, onSearchFocus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filterCount = useSelector((state) => countFilters(selectFilters(state)));
  const unseenNotices = useSelector(selectUnseenNoticeCount);
  return (
    <BlushTop>
      <View style={styles.row}>
        <View style={styles.growing}>
          <Text variant={textScale > LARGE_TEXT ? "subheading" : "title"} heading={1} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" aria-live="polite">
            {subtitle}
          </Text>
        </View>
        {actions || (
          <IconButton
            icon="menu"
            iconSize={30}
            label={t("common.menu.title")}
            count={unseenNotices}
            onPress={() => navigation.navigate("Menu")}
          />
        )}
      </View>
      <View style={[styles.row, styles.search]}>
        <SearchBox value={query} onChangeText={onQuery} onFocus={onSearchFocus} style={styles.growing} />
        <IconButton
          icon="tune-variant"
          label={t("catalogue.filters.title")}
          color={colors.accent}
          fill={colors.surface}
          count={filterCount}
          onPress={() => navigation.navigate("Filters")}
          style={styles.filter}
        />
      </View>
    </BlushTop>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  growing: { flex: 1 },
  search: { paddingBottom: space.xs },
  filter: { width: SEARCH_HEIGHT, height: "auto", alignSelf: "stretch", borderRadius: radii.control },
});
