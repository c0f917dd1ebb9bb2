import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CropInsets, Size } from "../../types/captureDraft";
import { computeFitScale, cropSize, rotateSize, scaleSize } from "./cropGeometry";
import { MeasuredFrame } from "./MeasuredFrame";

type TransformedImageProps = {
  uri: string;
  imageSize: Size;
  crop: CropInsets;
  rotationDegrees: number;
  /** Decodes every pixel instead of only as many as the frame shows. */
  isZoomable?: boolean;
};

/** Fits an image into its parent as it will look once it is cropped and rotated. */
export function TransformedImage(props: TransformedImageProps): ReactNode {
  const { uri, imageSize, crop, rotationDegrees, isZoomable = false } = props;
  const outputSize = rotateSize(cropSize(imageSize, crop), rotationDegrees);

  function renderImage(frameSize: Size): ReactNode {
    const scaledSize = scaleSize(imageSize, computeFitScale(outputSize, frameSize));
    const offset = { left: -crop.left * scaledSize.width, top: -crop.top * scaledSize.height };
    const transform = [{ rotate: `${rotationDegrees}deg` }];
    return (
      <View style={[styles.clip, cropSize(scaledSize, crop), { transform }]}>
        <Image
          source={uri}
          // A cached copy would outlive the draft and the sign-in.
          cachePolicy="none"
          allowDownscaling={!isZoomable}
          style={[styles.image, scaledSize, offset]}
        />
      </View>
    );
  }

  return <MeasuredFrame>{renderImage}</MeasuredFrame>;
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  image: { position: "absolute" },
});
