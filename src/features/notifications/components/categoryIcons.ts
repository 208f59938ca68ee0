import type { NotificationCategory } from "@tarang/domain/notifications";
import type { IconName } from "../../../components/ui";
import type { Tone } from "../../../theme";

export const CATEGORY_ICONS: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  announcements: { icon: "megaphone-outline", tone: "warning" },
  classes: { icon: "videocam-outline", tone: "accent" },
  tests: { icon: "document-text-outline", tone: "primary" },
  assignments: { icon: "create-outline", tone: "review" },
  material: { icon: "book-outline", tone: "success" },
  doubts: { icon: "help-circle-outline", tone: "danger" },
  fees: { icon: "wallet-outline", tone: "warning" },
  chat: { icon: "chatbubbles-outline", tone: "success" },
  account: { icon: "person-outline", tone: "primary" },
};
