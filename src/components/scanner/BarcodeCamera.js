import { CameraView } from "expo-camera";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../data/theme";
import { asPrinted, toGtin } from "../../rules/barcode";
import { loadDecoder } from "./decoder";

const RETAIL_CODES = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

/** Calls `onCode` for every frame that shows a product's barcode. `onFail` must keep its identity. */
export const BarcodeCamera = ({ onCode, onFail }) => {
  const [canDecode, setCanDecode] = useState(false);

  useEffect(() => {
    loadDecoder().then(() => setCanDecode(true), onFail);
  }, [onFail]);

  return (
    <View style={styles.viewfinder}>
      {canDecode && (
        <CameraView
          testID="barcode-camera"
          facing="back"
          barcodeScannerSettings={RETAIL_CODES}
          onBarcodeScanned={({ data }) => toGtin(data) && onCode(asPrinted(data))}
          onMountError={onFail}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.frame} />
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.header,
    backgroundColor: colors.ink,
  },
  frame: {
    width: "78%",
    maxWidth: 340,
    height: 160,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: colors.blush,
  },
});
