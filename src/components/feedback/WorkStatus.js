import { View } from "react-native";
import { Banner } from "./Banner";
import { Busy } from "./Busy";

/** The progress of long work while it has a `message`, and afterwards its `failure`, if any. */
export const WorkStatus = ({ message, progress, failure }) => {
  if (message) return <Busy message={message} progress={progress} />;
  return failure ? (
    <View accessible role="alert">
      <Banner tone="bad" icon="alert-circle-outline" message={failure} />
    </View>
  ) : null;
};
