import { getQueuePosition, MAX_QUEUE_LENGTH, type HandRaise } from "@tarang/domain/live-class";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Banner } from "../../../components/ui";
import type { SpeakerMicrophone } from "../hooks/devices";
import { PermissionBanner } from "./PermissionBanner";

function OpenMicrophoneBanner() {
  const { t } = useTranslation("liveClass");
  const message = t("hand.microphoneOn");
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Banner tone="success" icon="mic" message={message} />;
}

interface HandBannerProps {
  hand: HandRaise;
  handRaisedTimes: Date[];
  microphone: SpeakerMicrophone;
}

/** The student's position in the queue and then, plainly, whether the class can hear them. */
export function HandBanner({ hand, handRaisedTimes, microphone }: HandBannerProps) {
  const { t } = useTranslation("liveClass");
  if (microphone.isOn) return <OpenMicrophoneBanner />;
  if (microphone.isDenied) return <PermissionBanner device="microphone" />;
  if (hand.state === "admitted") return <Banner icon="mic-off" message={t("hand.microphoneOff")} />;

  function describePosition(): string {
    const position = getQueuePosition(handRaisedTimes, hand.raisedAt);
    if (position > MAX_QUEUE_LENGTH) return t("hand.farBack", { count: MAX_QUEUE_LENGTH });
    // Until the room holds this hand, others may have been raised before it unseen.
    const isExact = handRaisedTimes.some((time) => time >= hand.raisedAt);
    if (position === 1) return t(isExact ? "hand.next" : "hand.raised");
    return t(isExact ? "hand.position" : "hand.estimate", { position });
  }
  return <Banner tone="warning" icon="hand-left" message={describePosition()} />;
}
