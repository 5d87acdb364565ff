import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { loadDecoder } from "../../components/scanner/decoder";

/** Opens the Scanner over this screen. `onScanned` gets `{ barcode, name?, brand?, category?, credit? }`. */
export const ScanButton = ({ onScanned }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const scanned = params?.scanned;
  const deliver = useEffectEvent((fields) => onScanned(fields));

  useEffect(() => {
    if (!scanned?.barcode) return;
    navigation.setParams({ scanned: undefined });
    deliver(scanned);
  }, [scanned, navigation]);

  // Loaded ahead, so that a browser can still scan once its connection drops. The Scanner reports a failure.
  useEffect(() => void loadDecoder().catch(() => {}), []);

  const open = () => {
    Keyboard.dismiss();
    navigation.navigate("Scanner", { from: key });
  };

  return <IconButton icon="barcode-scan" label={t("scanner.title")} onPress={open} />;
};
