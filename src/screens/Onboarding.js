import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../components/controls/Button";
import { Text } from "../components/controls/Text";
import { Circles } from "../components/feedback/Circles";
import { Column } from "../components/layout/Column";
import { colors, radii, space } from "../data/theme";
import { finishOnboarding } from "../store/slices/settings.slice";
import { useAttempt } from "./hooks/useAttempt";

const PANELS = [
  { name: "collection", icon: "lipstick" },
  { name: "value", icon: "chart-line" },
  { name: "review", icon: "bell-outline" },
];

export const Onboarding = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState(0);
  const { name, icon } = PANELS[step];
  const finish = (notifications) => attempt(finishOnboarding({ notifications }));

  return (
    <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.corner} />
      <View style={[styles.picture, { paddingTop: insets.top + space.gutter }]}>
        <Circles icon={icon} size={150} />
      </View>
      <View style={[styles.card, { paddingBottom: insets.bottom + space.xl }]}>
        <Column style={styles.words}>
          <View
            accessible
            role="img"
            aria-label={t("common.onboarding.step", { step: step + 1, steps: PANELS.length })}
            style={styles.dots}
          >
            {PANELS.map((panel) => (
              <View key={panel.name} style={[styles.dot, panel.name === name && styles.currentDot]} />
            ))}
          </View>
          <Text variant="title" heading={1}>
            {t(`common.onboarding.${name}.title`)}
          </Text>
          <Text>{t(`common.onboarding.${name}.message`)}</Text>
          {step < PANELS.length - 1 ? (
            <Button title={t("common.onboarding.next")} onPress={() => setStep(step + 1)} style={styles.firstButton} />
          ) : (
            <>
              <Text variant="small">{t("common.disclaimer")}</Text>
              <Button title={t("common.onboarding.allow")} onPress={() => finish(true)} style={styles.firstButton} />
              <Button kind="pale" title={t("common.notNow")} onPress={() => finish(false)} />
            </>
          )}
        </Column>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, overflow: "hidden" },
  corner: {
    position: "absolute",
    top: -70,
    left: -80,
    width: 200,
    height: 200,
    borderRadius: radii.round,
    backgroundColor: colors.blush,
  },
  picture: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingBottom: space.gutter },
  card: {
    paddingTop: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.blush,
  },
  words: { gap: space.md },
  dots: { flexDirection: "row", gap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.round, backgroundColor: colors.page },
  currentDot: { width: space.xl, backgroundColor: colors.ink },
  firstButton: { marginTop: space.md },
});
