import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../data/theme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";
import { BlushTop } from "./BlushTop";

export const Header = ({ title, right, flat, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BlushTop flat={flat}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <Text variant="subheading" heading={1} centered numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.right}>{right}</View>
      </View>
      {children}
    </BlushTop>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", marginHorizontal: -space.sm },
  title: { flex: 1 },
  right: { minWidth: sizes.target, flexDirection: "row", justifyContent: "flex-end" },
});
