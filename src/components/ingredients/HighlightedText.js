import { StyleSheet } from "react-native";
import { radii, space, colors, tones } from "../../data/theme";
import { splitAtMatches } from "../../rules/ingredients";
import { Text } from "../controls/Text";

/** An ingredient list with its matches marked, in bold as well as in colour. */
export const HighlightedText = ({ text, matches }) => (
  <Text variant="small" selectable style={styles.list}>
    {splitAtMatches(text, matches).map((piece) =>
      piece.isMatch ? (
        <Text key={piece.start} testID="highlight" variant="smallStrong" style={styles.match}>
          {piece.text}
        </Text>
      ) : (
        piece.text
      )
    )}
  </Text>
);

const styles = StyleSheet.create({
  list: { padding: space.md, overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.input },
  match: { backgroundColor: tones.warn.fill[1] },
});
