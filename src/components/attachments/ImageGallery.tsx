import { Image } from "expo-image";
import { View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import { useLayoutSize } from "../../lib/layoutSize";
import { useColors } from "../../theme";
import { FileGate } from "./FileGate";
import { useFittedImage } from "./useFittedImage";

export interface GalleryImage {
  fileKey: string;
  label: string;
}

interface GalleryPageProps extends GalleryImage {
  container: { width: number; height: number };
}

function GalleryPage({ fileKey, label, container }: GalleryPageProps) {
  const colors = useColors();
  const { size, isLoaded, onLoad } = useFittedImage(container);
  return (
    <View style={size}>
      <FileGate fileKey={fileKey}>
        {(uri) => (
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            // Decoding at the view's size would blur the zoomed image.
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={onLoad}
            style={[{ flex: 1 }, isLoaded && { backgroundColor: colors.paper }]}
          />
        )}
      </FileGate>
    </View>
  );
}

interface ImageGalleryProps {
  images: GalleryImage[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
}

/** Fills its parent. A pinch or a double tap zooms, and a swipe goes to the next image. */
export function ImageGallery({ images, initialIndex = 0, onIndexChange }: ImageGalleryProps) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={{ flex: 1 }}>
      {size && (
        <Gallery
          data={images}
          keyExtractor={(image) => image.fileKey}
          renderItem={(image) => <GalleryPage {...image} container={size} />}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          windowSize={3}
          tapOnEdgeToItem={false}
        />
      )}
    </View>
  );
}
