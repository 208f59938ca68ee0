import { View } from "react-native";
import { Text } from "../../../components/ui";
import { formatDate, formatDatePattern } from "../../../lib/format";
import { createStyles, radii } from "../../../theme";

/** A calendar leaf that leads a row. */
export function DateTile({ date }: { date: Date }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={formatDate(date)} style={styles.tile}>
      <Text variant="tab" color="primary" allowFontScaling={false} numberOfLines={1}>
        {formatDatePattern(date, "ccc")}
      </Text>
      <Text variant="subtitle" color="primary" allowFontScaling={false}>
        {formatDatePattern(date, "d")}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 46,
    minHeight: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
