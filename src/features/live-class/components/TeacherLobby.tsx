import {
  isJoinable,
  JOIN_LEAD_MIN,
  startSessionContract,
  type Session,
  type SessionPhase,
} from "@tarang/domain/sessions";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  Card,
  Footer,
  Header,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { formatDay, joinDetails } from "../../../lib/format";
import { useCallableAction } from "../../../lib/query";
import type { CallService } from "../../../services/live-class/CallService";
import { createStyles, radii } from "../../../theme";
import { formatTimeRange, useClassRoom } from "../../sessions";
import type { HostDevices } from "../hooks/devices";
import { ControlBar, DeviceButtons } from "./Controls";
import { DeniedDeviceBanners } from "./PermissionBanner";
import { StagePlaceholder } from "./Stage";

function MicrophoneMeter({ callService, isOn }: { callService: CallService; isOn: boolean }) {
  const { t } = useTranslation("liveClass");
  const [level, setLevel] = useState(0);
  useEffect(() => {
    if (isOn) return callService.watchMicrophoneLevel(setLevel);
  }, [callService, isOn]);
  return (
    <Card>
      <Text>{t(isOn ? "lobby.speakToTest" : "lobby.microphoneOff")}</Text>
      <ProgressBar label={t("lobby.microphoneLevel")} fraction={isOn ? level : 0} color="success" />
    </Card>
  );
}

interface TeacherLobbyProps {
  session: Session;
  phase: SessionPhase;
  callService: CallService;
  devices: HostDevices;
  /** Starts as soon as both devices are allowed. */
  shouldStart: boolean;
}

export function TeacherLobby(props: TeacherLobbyProps) {
  const { session, phase, callService, devices, shouldStart } = props;
  const { t } = useTranslation("liveClass");
  const styles = useStyles();
  const waitingCount = useClassRoom(session).data?.participantCount ?? 0;
  const { mutate: start, isPending, isSuccess } = useCallableAction(startSessionContract);
  const { camera, microphone } = devices.statuses;
  const sessionId = session.id;
  const canStart = isJoinable(phase);

  const isStartDue = shouldStart && canStart && camera === "on" && microphone === "on";
  useEffect(() => {
    if (isStartDue) start({ sessionId });
  }, [isStartDue, sessionId, start]);

  return (
    <Screen header={<Header title={t("lobby.checkTitle")} />}>
      <ScrollContent>
        <DeniedDeviceBanners devices={devices} />
        <View style={styles.preview}>
          {camera === "on" ? (
            <callService.CameraPreview facing={devices.facing} />
          ) : (
            <StagePlaceholder name={session.teacherName} message={t("stage.cameraOff")} />
          )}
        </View>
        <Row justify="center">
          <ControlBar>
            <DeviceButtons devices={devices} />
          </ControlBar>
        </Row>
        <MicrophoneMeter callService={callService} isOn={microphone === "on"} />
        <ListCard>
          <ListRow
            icon="people-outline"
            title={session.title}
            subtitle={joinDetails(
              canStart ? t("lobby.waiting", { count: waitingCount }) : formatDay(session.startsAt),
              formatTimeRange(session),
            )}
          />
        </ListCard>
      </ScrollContent>
      <Footer isPlain>
        {!canStart && (
          <Text variant="caption" color="muted" align="center">
            {t("lobby.startOpens", { count: JOIN_LEAD_MIN })}
          </Text>
        )}
        <Button
          variant={canStart ? "highlight" : "secondary"}
          icon="videocam"
          label={t("lobby.start")}
          isDisabled={!canStart}
          isLoading={isPending || isSuccess}
          onPress={() => start({ sessionId })}
        />
      </Footer>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radii.xl,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
}));
