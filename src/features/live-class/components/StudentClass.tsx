import { MIN_CHAT_INTERVAL_SEC } from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { ScreenMargin } from "../../../components/ui";
import { useFullScreen } from "../../../lib/fullScreen";
import { useAppNavigation } from "../../../lib/navigation";
import type { CallService } from "../../../services/live-class/CallService";
import { MIN_TOUCH_SIZE } from "../../../theme";
import { useClassRoom } from "../../sessions";
import { useAudioOnly, useCall, useCallAudio } from "../hooks/call";
import { useSpeakerMicrophone, type SpeakerMicrophone } from "../hooks/devices";
import { useOwnHand } from "../hooks/hands";
import { useVisiblePoll } from "../hooks/polls";
import { StudentComposer } from "./ChatComposer";
import { ChatStrip } from "./ChatStrip";
import { ClassLayout } from "./ClassLayout";
import { ControlBar, ControlButton, LoudspeakerButton } from "./Controls";
import { HandBanner } from "./HandBanner";
import { Stage } from "./Stage";
import { StudentPoll } from "./StudentPoll";

const MIN_HEIGHT_FOR_POLL_AND_CHAT = 700;

const HAND_LABEL_KEYS = {
  lowered: "controls.raiseHand",
  raised: "controls.lowerHand",
  admitted: "controls.finishSpeaking",
} as const;

function MicrophoneButton({ microphone }: { microphone: SpeakerMicrophone }) {
  const { t } = useTranslation("liveClass");
  const speakerLabel = t(microphone.isOn ? "controls.mute" : "controls.unmute");
  return (
    <ControlButton
      icon={microphone.isOn ? "mic" : "mic-off-outline"}
      variant={microphone.isOn ? "active" : "neutral"}
      label={microphone.isSpeaker ? speakerLabel : t("controls.microphoneLocked")}
      isDisabled={!microphone.isSpeaker}
      onPress={microphone.toggle}
    />
  );
}

interface StudentClassProps {
  session: Session;
  callService: CallService;
}

export function StudentClass({ session, callService }: StudentClassProps) {
  const { t } = useTranslation("liveClass");
  const navigation = useAppNavigation();
  const audio = useCallAudio();
  const connection = useCall(session.id, callService);
  const room = useClassRoom(session).data;
  const { poll, hidePoll } = useVisiblePoll(session);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_POLL_AND_CHAT;
  const isChatCovered = isShortScreen && poll !== undefined;
  const { hand, isHandKnown, toggleHand } = useOwnHand(session.id);
  const microphone = useSpeakerMicrophone(connection, hand);
  const { isAudioOnly, toggleAudioOnly } = useAudioOnly(connection.call);
  const { isFullScreen, toggleFullScreen } = useFullScreen();
  const handLabel = t(HAND_LABEL_KEYS[hand?.state ?? "lowered"]);
  const isTeacherMuted = connection.state?.hostMedia?.isMicrophoneOn === false;
  const teacherStatus = isTeacherMuted && t("stage.teacherMuted");

  const stage = (
    <Stage
      connection={connection}
      teacherName={session.teacherName}
      isAudioOnly={isAudioOnly}
      isFullScreen={isFullScreen}
      status={isFullScreen && microphone.isOn ? t("hand.microphoneOn") : teacherStatus}
    >
      {isFullScreen && microphone.isSpeaker && <MicrophoneButton microphone={microphone} />}
      {isFullScreen && (
        <ControlButton
          icon="hand-left"
          variant={hand ? "highlight" : "overlay"}
          label={handLabel}
          isDisabled={!isHandKnown}
          onPress={toggleHand}
        />
      )}
      <ControlButton
        variant={isAudioOnly ? "highlight" : "overlay"}
        icon="headset-outline"
        label={t(isAudioOnly ? "stage.audioOnlyOff" : "stage.audioOnlyOn")}
        onPress={toggleAudioOnly}
      />
      <ControlButton
        variant="overlay"
        icon={isFullScreen ? "contract-outline" : "expand-outline"}
        label={t(isFullScreen ? "stage.exitFullScreen" : "stage.enterFullScreen")}
        onPress={toggleFullScreen}
      />
    </Stage>
  );

  const controls = (
    <ControlBar>
      <MicrophoneButton microphone={microphone} />
      <LoudspeakerButton audio={audio} />
      <ControlButton
        isFlexible
        isLabelShown
        icon={hand ? "hand-left" : "hand-left-outline"}
        variant={hand ? "highlight" : "active"}
        label={handLabel}
        isDisabled={!isHandKnown}
        onPress={toggleHand}
      />
      <ControlButton
        isLabelShown
        variant="alert"
        label={t("controls.leave")}
        onPress={() => navigation.goBack()}
      />
    </ControlBar>
  );

  return (
    <ClassLayout
      session={session}
      participantCount={Math.max(1, room?.participantCount ?? 0)}
      isFullScreen={isFullScreen}
      stage={stage}
      controls={controls}
    >
      <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
        <ScreenMargin>
          {hand && (
            <HandBanner
              hand={hand}
              handRaisedTimes={room?.handRaisedTimes ?? []}
              microphone={microphone}
            />
          )}
          {poll && (
            <StudentPoll
              key={poll.id}
              poll={poll}
              isCoveringChat={isChatCovered}
              onHide={hidePoll}
            />
          )}
        </ScreenMargin>
      </ScrollView>
      {/* Both stay mounted, so that the listener and a typed message survive. */}
      <View style={isChatCovered ? styles.hidden : styles.chatStrip}>
        <ChatStrip session={session} />
      </View>
      <View style={isChatCovered && styles.hidden}>
        <StudentComposer
          session={session}
          intervalSec={room?.chatIntervalSec ?? MIN_CHAT_INTERVAL_SEC}
        />
      </View>
    </ClassLayout>
  );
}

const styles = StyleSheet.create({
  chatStrip: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  hidden: { display: "none" },
});
