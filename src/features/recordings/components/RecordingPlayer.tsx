import type { Session } from "@tarang/domain/sessions";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListCard, ListRow, Screen, ScrollContent, SwitchRow } from "../../../components/ui";
import { useFullScreen } from "../../../lib/fullScreen";
import { useStore } from "../../../lib/store";
import { useAccount } from "../../auth";
import { usePlayback } from "../hooks/playback";
import type { Playback } from "../Playback";
import { FullScreenOverlay } from "./FullScreenOverlay";
import { PlaybackControls } from "./PlaybackControls";
import { PlaybackStage } from "./PlaybackStage";

interface RecordingPlayerProps {
  session: Session;
  header: ReactNode;
}

export function RecordingPlayer({ session, header }: RecordingPlayerProps) {
  const { t } = useTranslation("recordings");
  const { role } = useAccount();
  const playback = usePlayback(session);
  const { isFullScreen, toggleFullScreen } = useFullScreen();
  const controls = (
    <PlaybackControls
      playback={playback}
      isFullScreen={isFullScreen}
      onToggleFullScreen={toggleFullScreen}
    />
  );
  // The stage keeps its place in the tree in both layouts, so the video is never mounted again.
  return (
    <Screen header={!isFullScreen && header} isBannerHidden={isFullScreen}>
      <View style={isFullScreen ? StyleSheet.absoluteFill : styles.stage}>
        <PlaybackStage playback={playback} />
      </View>
      {isFullScreen ? (
        <FullScreenOverlay playback={playback}>{controls}</FullScreenOverlay>
      ) : (
        <ScrollContent>
          {controls}
          <ListCard>
            <AudioOnlyRow playback={playback} />
            {role === "student" && (
              <ListRow
                icon="bookmark-outline"
                title={t("resumeTitle")}
                subtitle={t("resumeHint")}
              />
            )}
          </ListCard>
        </ScrollContent>
      )}
      {isFullScreen && <StatusBar hidden />}
    </Screen>
  );
}

function AudioOnlyRow({ playback }: { playback: Playback }) {
  const { t } = useTranslation("recordings");
  const { isAudioOnly } = useStore(playback.state);
  return (
    <SwitchRow
      icon="headset-outline"
      title={t("audioOnly")}
      subtitle={t("audioOnlyHint")}
      value={isAudioOnly}
      onChange={(value) => playback.setAudioOnly(value)}
    />
  );
}

const styles = StyleSheet.create({ stage: { width: "100%", aspectRatio: 16 / 9 } });
