import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../components/controls/Button";
import { Text } from "../components/controls/Text";
import { EmptyState } from "../components/feedback/EmptyState";
import { Page } from "../components/layout/Page";
import { space } from "../data/theme";

/** Shown in place of the app when the collection cannot be opened. It never touches the stored file. */
export const Recovery = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const cause = error.key?.startsWith("common.recovery.") ? error.key : "common.recovery.failed";
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="lifebuoy" title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
          <Button title={t("common.retry")} onPress={onRetry} />
          {!error.key && (
            <Text variant="caption" muted centered selectable>
              {error.message}
            </Text>
          )}
        </EmptyState>
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: space.gutter },
});
