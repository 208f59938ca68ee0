import type { AnnouncementKind, AnnouncementTarget } from "@tarang/domain/announcements";
import type { IconName } from "../../../components/ui";
import type { Tone } from "../../../theme";

export const KIND_ICONS: Record<AnnouncementKind, { icon: IconName; tone: Tone }> = {
  update: { icon: "information-circle-outline", tone: "primary" },
  exam: { icon: "megaphone-outline", tone: "warning" },
  special: { icon: "sparkles-outline", tone: "success" },
  session: { icon: "videocam-outline", tone: "accent" },
  course: { icon: "library-outline", tone: "review" },
};

export const LINK_ICONS: Record<AnnouncementTarget["name"], IconName> = {
  Test: "document-text-outline",
  Session: "videocam-outline",
  Material: "book-outline",
  Course: "library-outline",
};
