import type { Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenMargin, SegmentedControl } from "../../../components/ui";
import { appendCount } from "../../../lib/format";
import { useLeaveConfirmation } from "../../../lib/leaveConfirmation";
import type { CallService } from "../../../services/live-class/CallService";
import { useClassRoom, useEndSession } from "../../sessions";
import { useCall, useCallAudio } from "../hooks/call";
import { usePublishedDevices, type HostDevices } from "../hooks/devices";
import { useHandQueue } from "../hooks/hands";
import { ChatComposer } from "./ChatComposer";
import { ChatPanel } from "./ChatPanel";
import { ClassLayout } from "./ClassLayout";
import { ControlBar, ControlButton, DeviceButtons, LoudspeakerButton } from "./Controls";
import { HandsPanel } from "./HandsPanel";
import { PeoplePanel } from "./PeoplePanel";
import { DeniedDeviceBanners } from "./PermissionBanner";
import { PollPanel } from "./PollPanel";
import { PollSheet } from "./PollSheet";
import { Stage } from "./Stage";

const PANELS = ["hands", "chat", "people", "poll"] as const;

/** Only the selected panel listens. The composer and the poll sheet stay mounted with their drafts. */
function TeacherPanels({ session }: { session: Session }) {
  const { t } = useTranslation("liveClass");
  const [panel, setPanel] = useState<(typeof PANELS)[number]>("hands");
  const [isPollSheetOpen, setIsPollSheetOpen] = useState(false);
  const queue = useHandQueue(session.id);
  const count = queue.data?.filter((hand) => hand.state === "raised").length ?? 0;
  const options = PANELS.map((value) => ({
    value,
    label: appendCount(t(`panels.${value}`), value === "hands" ? count : 0),
  }));
  return (
    <>
      <ScreenMargin>
        <SegmentedControl options={options} value={panel} onChange={setPanel} />
      </ScreenMargin>
      {panel === "hands" && <HandsPanel sessionId={session.id} queue={queue} />}
      {panel === "chat" && <ChatPanel session={session} />}
      {panel === "people" && <PeoplePanel sessionId={session.id} />}
      {panel === "poll" && (
        <PollPanel session={session} onCreate={() => setIsPollSheetOpen(true)} />
      )}
      <View style={{ display: panel === "chat" ? "flex" : "none" }}>
        <ChatComposer session={session} />
      </View>
      <PollSheet
        sessionId={session.id}
        isOpen={isPollSheetOpen}
        onClose={() => setIsPollSheetOpen(false)}
      />
    </>
  );
}

interface TeacherClassProps {
  session: Session;
  callService: CallService;
  devices: HostDevices;
}

export function TeacherClass({ session, callService, devices }: TeacherClassProps) {
  const { t } = useTranslation("liveClass");
  const audio = useCallAudio();
  const connection = useCall(session.id, callService);
  const room = useClassRoom(session).data;
  const { isScreenShared, toggleScreenShare } = usePublishedDevices(connection, devices);
  const { confirmEnd, isEnding } = useEndSession(session);
  const isAnyDeviceDenied = Object.values(devices.statuses).includes("denied");
  useLeaveConfirmation({
    title: t("leave.title"),
    message: t("leave.message"),
    confirmLabel: t("leave.confirm"),
    cancelLabel: t("leave.stay"),
  });
  return (
    <ClassLayout
      session={session}
      participantCount={room?.participantCount ?? 0}
      stage={
        <Stage
          connection={connection}
          teacherName={session.teacherName}
          status={isScreenShared && t("stage.sharing")}
        />
      }
      controls={
        <ControlBar>
          <DeviceButtons devices={devices} />
          <ControlButton
            icon="share-outline"
            variant={isScreenShared ? "highlight" : "neutral"}
            label={t(isScreenShared ? "controls.stopSharing" : "controls.shareScreen")}
            isDisabled={connection.call === null}
            onPress={toggleScreenShare}
          />
          <LoudspeakerButton audio={audio} />
          <ControlButton
            isFlexible
            isLabelShown
            variant="alert"
            label={t("controls.end")}
            isDisabled={isEnding}
            onPress={confirmEnd}
          />
        </ControlBar>
      }
    >
      {isAnyDeviceDenied && (
        <ScreenMargin>
          <DeniedDeviceBanners devices={devices} />
        </ScreenMargin>
      )}
      <TeacherPanels session={session} />
    </ClassLayout>
  );
}
