import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Row } from "../../../components/controls/Row";
import { colors } from "../../../data/theme";
import { selectSync } from "../../../store/slices/sync.slice";
import { syncNow } from "../../../store/sync/run";

export const SyncNowRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { running, waiting, waitingPhotos } = useSelector(selectSync);
  const counts = Object.entries({ waiting, waitingPhotos }).filter(([, count]) => count > 0);
  const subtitle = counts.map(([name, count]) => t(`sync.${name}`, { count })).join(" · ") || t("sync.upToDate");
  return (
    <Row
      icon="refresh"
      title={t("sync.now")}
      label={t("sync.now")}
      subtitle={subtitle}
      accessibilityHint={subtitle}
      aria-busy={running}
      end={running ? <ActivityIndicator aria-hidden color={colors.ink} /> : null}
      onPress={() => dispatch(syncNow({ retryRefused: true }))}
    />
  );
};
