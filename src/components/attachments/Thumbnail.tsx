import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { createStyles, radii } from "../../theme";
import { Icon, Skeleton, Text, Touchable } from "../ui";
import { useLocalFile } from "./localFiles";

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

export interface ThumbnailProps {
  fileKey: string;
  label: string;
  /** The side of a cropped square. Without it, the whole image shows at the parent's width. */
  size?: number;
  maxHeight?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tappable image of the file cache. After a failed download, a tap retries it. */
export function Thumbnail(props: ThumbnailProps) {
  const { fileKey, label, size, maxHeight = 280, isDisabled, onPress } = props;
  const { t } = useTranslation(["files", "common"]);
  const styles = useStyles();
  const { uri, error, retry } = useLocalFile(fileKey);
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  const [width, setWidth] = useState(0);
  const hasFailed = !uri && error !== null;
  const height = size ?? Math.min(maxHeight, width / aspectRatio);
  return (
    <Touchable
      label={hasFailed ? t("retryFile", { name: label }) : label}
      onPress={hasFailed ? retry : onPress}
      disabled={isDisabled}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { width: size ?? "100%", height }, uri !== undefined && styles.paper]}
    >
      {uri && (
        <Image
          accessibilityLabel={label}
          source={uri}
          recyclingKey={fileKey}
          contentFit={size ? "cover" : "contain"}
          contentPosition={size ? "top" : "center"}
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFailed && (
        <>
          <Icon name="refresh" color="primary" />
          <Text variant="caption" color="primary" numberOfLines={1}>
            {t("common:retry")}
          </Text>
        </>
      )}
      {!uri && !hasFailed && <Skeleton height={height} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
  paper: { backgroundColor: colors.paper },
}));
