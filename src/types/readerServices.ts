import type { ComponentType, ReactNode } from "react";

import type { TextRange } from "../../domain/textSection";

export type PlaybackStatus = {
  isLoaded: boolean;
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
};

export interface AudioPlayback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export type SelectableTextProps = {
  /** The text, with any highlights. */
  children: ReactNode;
  /** The range is empty when nothing is selected. */
  onSelect: (range: TextRange) => void;
};

/** What Memory detail needs to play a recording and to report the selected text. */
export type ReaderServices = {
  openAudioPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): AudioPlayback;
  SelectableText: ComponentType<SelectableTextProps>;
};
