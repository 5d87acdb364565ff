import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import EnginePage from "./vision/EnginePage";

/** Holds the vision engine's web view out of sight, from its first job until it is stopped. */
export const VisionHost = ({ vision }) => {
  const page = useSyncExternalStore(vision.page.subscribe, vision.page.current);
  if (!page) return null;

  // Left alone, a web view that the system closed would reload and run the same job into the same fate.
  const onClosed = () => page.onMessage({ error: "The system closed the web view" });
  return (
    <View style={styles.hidden} aria-hidden>
      <EnginePage
        key={page.id}
        job={page.job}
        send={page.onMessage}
        dom={{ onContentProcessDidTerminate: onClosed, onRenderProcessGone: onClosed }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // A web view with no size, or off the screen, may be suspended.
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0.01, overflow: "hidden", pointerEvents: "none" },
});
