import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Column,
  Icon,
  IconButton,
  Row,
  SelectSheet,
  Text,
  Touchable,
} from "../../../components/ui";
import { useStore } from "../../../lib/store";
import { createStyles, MIN_TOUCH_SIZE, radii } from "../../../theme";
import type { Playback } from "../Playback";
import { SeekBar, SKIP_SEC } from "./SeekBar";

const RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

interface PlaybackControlsProps {
  playback: Playback;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function PlaybackControls(props: PlaybackControlsProps) {
  const { playback, isFullScreen, onToggleFullScreen } = props;
  const { t } = useTranslation("recordings");
  const styles = useStyles();
  const { phase, isPlaying, isAudioOnly, positionSec, durationSec, rate } = useStore(
    playback.state,
  );
  const isDisabled = phase !== "ready";
  return (
    <Column gap="sm">
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        isDisabled={isDisabled}
        onSeek={(targetSec) => playback.seekTo(targetSec)}
      />
      <Row justify="space-between">
        <RateButton rate={rate} onChange={(nextRate) => playback.setRate(nextRate)} />
        <Row gap="lg">
          <SkipButton offsetSec={-SKIP_SEC} playback={playback} isDisabled={isDisabled} />
          <Touchable
            label={t(isPlaying && !isDisabled ? "pause" : "play")}
            disabled={isDisabled}
            onPress={() => playback.togglePlaying()}
            style={[styles.play, isDisabled && styles.disabled]}
          >
            <Icon
              name={isPlaying && !isDisabled ? "pause" : "play"}
              size={30}
              color="onHighlight"
            />
          </Touchable>
          <SkipButton offsetSec={SKIP_SEC} playback={playback} isDisabled={isDisabled} />
        </Row>
        <Column align="flex-end" style={styles.side}>
          {!isAudioOnly && (
            <IconButton
              icon={isFullScreen ? "contract-outline" : "expand-outline"}
              label={t(isFullScreen ? "exitFullScreen" : "fullScreen")}
              onPress={onToggleFullScreen}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}

interface SkipButtonProps {
  offsetSec: number;
  playback: Playback;
  isDisabled: boolean;
}

function SkipButton({ offsetSec, playback, isDisabled }: SkipButtonProps) {
  const { t } = useTranslation("recordings");
  const styles = useStyles();
  const isBackward = offsetSec < 0;
  return (
    <Touchable
      label={t(isBackward ? "skipBack" : "skipForward", { seconds: SKIP_SEC })}
      disabled={isDisabled}
      onPress={() => playback.seekBy(offsetSec)}
      style={[styles.skip, isDisabled && styles.disabled]}
    >
      <Icon name={isBackward ? "play-back" : "play-forward"} size={24} />
      <Text variant="tab">{t("seconds", { seconds: SKIP_SEC })}</Text>
    </Touchable>
  );
}

function RateButton({ rate, onChange }: { rate: number; onChange: (rate: number) => void }) {
  const { t } = useTranslation("recordings");
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`${t("speed")}: ${rate}×`}
        onPress={() => setIsOpen(true)}
        style={[styles.side, styles.rate]}
      >
        <Text variant="label" color="heading">{`${rate}×`}</Text>
      </Touchable>
      <SelectSheet
        title={t("speed")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={RATES.map((option) => ({ value: String(option), label: `${option}×` }))}
        value={String(rate)}
        onChange={(value) => onChange(Number(value))}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  play: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  skip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  side: { minWidth: 56 },
  rate: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.4 },
}));
