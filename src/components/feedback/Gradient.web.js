import { StyleSheet, View } from "react-native";
import { tones } from "../../data/theme";

// In a browser expo-linear-gradient measures itself and renders again, once for every badge in a list.
export const Gradient = ({ tone, style, ...props }) => <View style={[fills[tone], style]} {...props} />;

const fills = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { fill }]) => [
      tone,
      { backgroundImage: `linear-gradient(to bottom right, ${fill})` },
    ])
  )
);
