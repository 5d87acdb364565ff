import { act, screen } from "@testing-library/react-native";

const ANSWERS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

/** Stands in for expo-camera's native module. Set `permission` to one of the answers above. */
export const nativeCamera = {
  permission: "granted",
  getCameraPermissionsAsync: async () => ANSWERS[nativeCamera.permission],
  requestCameraPermissionsAsync: async () => ANSWERS[nativeCamera.permission],
};

/** Has the camera report codes, as one frame after another. */
export const showToCamera = async (...codes) => {
  const { onBarcodeScanned } = (await screen.findByTestId("barcode-camera")).props;
  await act(async () =>
    codes.forEach((data, frame) => onBarcodeScanned({ nativeEvent: { type: "ean13", data, frame } }))
  );
};
