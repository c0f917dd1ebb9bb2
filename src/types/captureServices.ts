import type { ComponentType, Ref } from "react";

import type { Unsubscribe } from "./backend";
import type { Size } from "./captureDraft";

export type ViewfinderHandle = {
  /** Returns the URI of the full-size picture. */
  takePicture(): Promise<string>;
};

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export interface DeviceCamera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the system no longer allows one. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type PixelRect = Size & { originX: number; originY: number };
export type EncodedImage = Size & { uri: string };

/** Each method writes a new, upright JPEG without metadata to the cache. */
export interface ImageEditor {
  resizeImage(uri: string, computeSize: (sourceSize: Size) => Size): Promise<EncodedImage>;
  /** Crops, then rotates clockwise. */
  transformImage(uri: string, cropRect: PixelRect, rotationDegrees: number): Promise<EncodedImage>;
}

/** `pixelCount` is set when the source reports it, which only the photo library does. */
export type SourceImage = { uri: string; pixelCount?: number };

/** `name` and `mime` are as reported by another app, so either can be missing or wrong. */
export type SourceFile = { uri: string; name: string; mime: string };

export interface FilePicker {
  /** Returns the images in selection order, or [] if the picker is cancelled. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  pickDocument(): Promise<SourceFile | null>;
}

export type IncomingShare = { text: string; files: SourceFile[] };

/** Holds the content that another app shared until it is cleared. */
export interface ShareInbox {
  readShare(): Promise<IncomingShare | null>;
  /** Also deletes the shared files. */
  clearShare(): void;
  subscribe(listener: () => void): Unsubscribe;
}

export type CaptureServices = {
  camera: DeviceCamera;
  imageEditor: ImageEditor;
  filePicker: FilePicker;
  shareInbox: ShareInbox;
};
